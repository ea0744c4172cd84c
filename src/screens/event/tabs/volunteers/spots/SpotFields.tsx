import type { Area } from '@bunting/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  choicesOf,
  MomentField,
  Notice,
  Pair,
  TextField,
  type Form,
} from '../../../../../components';
import { NO_AREA } from '../../plan/plan-rows';
import type { SpotFormValues } from './spot-form';

interface SpotFieldsProps<Typed extends SpotFormValues> {
  form: Form<Typed>;
  areas: Area[];
  /** Stands right under the times. */
  children?: ReactNode;
}

export function SpotFields<Typed extends SpotFormValues>({
  form: wholeForm,
  areas,
  children,
}: SpotFieldsProps<Typed>): ReactNode {
  // react-hook-form's types can't say "a form with at least these fields".
  const form = wholeForm as unknown as Form<SpotFormValues>;
  const [from, until] = useWatch({ control: form.control, name: ['from', 'until'] });
  return (
    <>
      {areas.length > 0 && (
        <ChoiceField form={form} name="areaId" label="Area" choices={choicesOf(areas, NO_AREA.name)} />
      )}
      <Pair>
        <MomentField form={form} name="date" label="Date" mode="date" />
        <TextField form={form} name="needed" label="People needed" kind="count" />
      </Pair>
      <Pair>
        <MomentField form={form} name="from" label="From" mode="time" />
        <MomentField form={form} name="until" label="Until" mode="time" />
      </Pair>
      {until < from && <Notice tone="caution" text="This runs past midnight, and ends the next day." />}
      {children}
      <TextField
        form={form}
        name="instructions"
        label="Instructions (optional)"
        kind="paragraphs"
        hint="Parents see these when they pick a spot."
      />
    </>
  );
}
