import {
  countOf,
  countShifts,
  dayOf,
  formatTimeSpan,
  splitIntoShifts,
  timeOf,
  type Area,
  type PlannedEvent,
} from '@bunting/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, FormSheet, Notice, showToast, TextField, useForm } from '../../../../../components';
import { useAddSpots } from '../../../../../services/spots.service';
import { useNewId } from '../../../../../utils/use-new-id';
import { gridFormSchema, spanOfSpotForm } from './spot-form';
import { SpotFields } from './SpotFields';

interface AddSpotsSheetProps {
  event: PlannedEvent;
  areas: Area[];
  /** The area that the list is narrowed to. */
  areaId: string | undefined;
  onClose: () => void;
}

const SHIFT_LENGTHS = [
  { value: null, label: 'No split' },
  { value: 30, label: '30 min' },
  { value: 45, label: '45 min' },
  { value: 60, label: '1 hour' },
  { value: 90, label: '90 min' },
  { value: 120, label: '2 hours' },
];

function previewOf(typed: unknown): { spots: number; text: string } | undefined {
  const grid = gridFormSchema.safeParse(typed).data;
  if (!grid) return undefined;
  const shifts = splitIntoShifts({ ...grid, ...spanOfSpotForm(grid) });
  const spots = grid.jobs.length * shifts.length;
  const sum = `${countOf(grid.jobs.length, 'job')} × ${countOf(shifts.length, 'shift')}, ${countOf(spots * grid.needed, 'person', 'people')} in all`;
  return {
    spots,
    text: `${sum}\n${shifts.map((shift) => formatTimeSpan(shift, { compact: true })).join(' · ')}`,
  };
}

export function AddSpotsSheet({ event, areas, areaId, onClose }: AddSpotsSheetProps): ReactNode {
  const id = useNewId();
  const addSpots = useAddSpots(event.id);
  const form = useForm({
    schema: gridFormSchema,
    startingValues: {
      jobs: '',
      areaId: areas.find((area) => area.id === areaId)?.id ?? null,
      date: dayOf(event.startsLocal),
      from: timeOf(event.startsLocal),
      until: timeOf(event.endsLocal),
      needed: '2',
      shiftMinutes: null,
      instructions: '',
    },
    async save(values) {
      const grid = { ...values, ...spanOfSpotForm(values), id };
      await addSpots(grid);
      onClose();
      showToast(`Added ${countOf(grid.jobs.length * countShifts(grid), 'spot')}.`);
    },
  });
  const preview = previewOf(useWatch({ control: form.control }));

  return (
    <FormSheet
      form={form}
      title="Add spots"
      submitLabel={preview ? `Add ${countOf(preview.spots, 'spot')}` : 'Add spots'}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="jobs"
        label="Jobs, one per line"
        kind="paragraphs"
        placeholder={'Face painting\nCake walk'}
      />
      <SpotFields form={form} areas={areas}>
        <ChoiceField form={form} name="shiftMinutes" label="Split into shifts" choices={SHIFT_LENGTHS} />
        {preview && <Notice text={preview.text} />}
      </SpotFields>
    </FormSheet>
  );
}
