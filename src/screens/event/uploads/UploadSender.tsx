import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showFailure, showToast } from '../../../components';
import { useDevice } from '../../../contexts/DeviceContext';
import { sendWaitingUploads, type UploadListener } from '../../../services/uploads.service';
import { useSession } from '../../../stores/session.store';
import { countWaitingUploads, sendUploadsNow, useUploads } from '../../../stores/uploads.store';

const FIRST_PAUSE_MS = 5_000;
const LONGEST_PAUSE_MS = 120_000;

// Rounds follow one another, also when the sender is mounted anew for another group.
let lastRound = Promise.resolve();

/** Sends the queue at start, when something joins it, on coming online or to the front, and after growing pauses. */
export function UploadSender(): null {
  const { media } = useDevice();
  const queryClient = useQueryClient();
  const email = useSession((session) => session.email);
  const nudges = useUploads((uploads) => uploads.nudges);

  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && sendUploadsNow()), []);
  useEffect(() => focusManager.subscribe((isInFront) => isInFront && sendUploadsNow()), []);

  useEffect(() => {
    const listener: UploadListener = {
      onArrival: ({ eventId }) => queryClient.invalidateQueries({ queryKey: ['events', eventId] }),
      onRefusal: ({ name }, reason) => showToast(`"${name}" wasn't uploaded. ${reason}`, { isFailure: true }),
    };
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function queueRound(pauseMs: number): void {
      lastRound = lastRound
        .then(async () => {
          if (isCurrent) await sendWaitingUploads(media, listener);
          if (!isCurrent || countWaitingUploads(email) === 0) return;
          timer = setTimeout(() => queueRound(Math.min(pauseMs * 2, LONGEST_PAUSE_MS)), pauseMs);
        })
        .catch(showFailure);
    }

    queueRound(FIRST_PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [nudges, email, media, queryClient]);

  return null;
}
