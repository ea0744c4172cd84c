import type { PlannedEvent } from '@bunting/core';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import { explainRefusedPermission, hideToast, showToast, type MenuItem } from '../../../components';
import { useBoard } from '../../../contexts/BoardContext';
import { useDevice } from '../../../contexts/DeviceContext';
import { fetchCalendarFile, fetchPrintout } from '../../../services/handouts.service';

/** The menu's ways to take an event out of Bunting. Every role has them. */
export function useExportItems(event: PlannedEvent): (MenuItem | undefined)[] {
  const { org } = useBoard();
  const { calendar, printing } = useDevice();
  const { sharePdf } = printing;

  async function addToCalendar(): Promise<void> {
    const outcome = await calendar.add({
      ...event,
      timeZone: org.timezone,
      fetchFile: () => fetchCalendarFile(event.id),
    });
    if (outcome === 'added') showToast(`${event.title} is in your calendar.`);
    if (outcome === 'downloaded') showToast('Open the downloaded file to add the event to your calendar.');
    if (outcome === 'refused') {
      await explainRefusedPermission(
        "Bunting can't reach your calendar",
        "To add this event, allow calendar access in your phone's settings. Bunting only adds the events that you choose.",
      );
    }
  }

  async function fetchPlan(): Promise<string> {
    showToast('Getting the plan ready…');
    return fetchPrintout(event.id, 'plan').finally(hideToast);
  }

  const print = async (): Promise<void> => printing.print(await fetchPlan());
  const share = sharePdf && (async () => sharePdf(await fetchPlan(), `${event.title} plan.pdf`));

  return [
    { label: 'Add to phone calendar', icon: CalendarPlus, onPress: addToCalendar },
    { label: 'Export PDF', icon: FileText, onPress: share ?? print },
    share && { label: 'Print the plan', icon: Printer, onPress: print },
  ];
}
