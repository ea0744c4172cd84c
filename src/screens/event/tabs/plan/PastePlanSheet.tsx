import {
  areaNamed,
  countOf,
  countPastedTasks,
  pastedPlanSchema,
  pastedTextField,
  type Area,
  type PastedSection,
} from '@bunting/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  FormSheet,
  Row,
  showToast,
  Stack,
  Tag,
  Text,
  TextField,
  useForm,
  type Form,
} from '../../../../components';
import { usePastePlan } from '../../../../services/tasks.service';
import { useNewId } from '../../../../utils/use-new-id';
import { NO_AREA } from './plan-rows';

interface PastePlanSheetProps {
  eventId: string;
  areas: Area[];
  onClose: () => void;
}

function SectionPreview({
  section: { areaName, titles },
  areas,
}: {
  section: PastedSection;
  areas: Area[];
}): ReactNode {
  const joined = areaName === null ? NO_AREA : areaNamed(areaName, areas);
  return (
    <Stack gap="xs">
      <Row wrap>
        <Text variant="row">{joined?.name ?? areaName}</Text>
        {!joined && <Tag tone="action" label="New area" />}
        <Text variant="detail">{countOf(titles.length, 'task')}</Text>
      </Row>
      {titles.length > 0 && <Text color="inkSoft">{titles.map((title) => `○  ${title}`).join('\n')}</Text>}
    </Stack>
  );
}

export function PastePlanSheet({ eventId, areas, onClose }: PastePlanSheetProps): ReactNode {
  const id = useNewId();
  const pastePlan = usePastePlan(eventId);
  const form: Form<{ text: string }> = useForm({
    schema: pastedPlanSchema.pick({ text: true }),
    startingValues: { text: '' },
    async save({ text: read }) {
      await pastePlan({ id, text: form.getValues('text') });
      onClose();
      showToast(`Added ${countOf(countPastedTasks(read), 'task')}.`);
    },
  });
  const sections = pastedTextField.safeParse(useWatch({ control: form.control, name: 'text' })).data ?? [];
  const count = countPastedTasks(sections);

  return (
    <FormSheet
      form={form}
      title="Paste a plan"
      submitLabel={count > 0 ? `Add ${countOf(count, 'task')}` : 'Add to the plan'}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="text"
        label="Your list"
        kind="paragraphs"
        placeholder={'Food:\nOrder pizza\nBuy plates'}
        hint="Each line becomes a task. A line that ends in a colon starts an area."
      />
      {sections.map((section) => (
        <SectionPreview key={section.areaName} section={section} areas={areas} />
      ))}
    </FormSheet>
  );
}
