import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import type { Form } from './use-form';

interface SubmitButtonProps<Typed extends FieldValues> {
  form: Form<Typed>;
  label: string;
}

/** A form's main button, under any failure that belongs to no single field. */
export function SubmitButton<Typed extends FieldValues>({
  form,
  label,
}: SubmitButtonProps<Typed>): ReactNode {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {errors.root?.message ? <Notice tone="danger" text={errors.root.message} /> : null}
      <Button label={label} busy={isSubmitting} onPress={form.submit} />
    </>
  );
}
