import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm as useHookForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, messageOf } from '../../utils/api-error';

export interface Form<Typed extends FieldValues> extends UseFormReturn<Typed, unknown, FieldValues> {
  /** Checks and saves. Failures show beside their fields or above the button, and what was typed stays. */
  submit: () => void;
}

/** The props that tie a field to its form. */
export interface FieldProps<Typed extends FieldValues> {
  form: Form<Typed>;
  name: FieldPath<Typed>;
  label: string;
  hint?: string;
}

interface FormOptions<Typed extends FieldValues, Checked> {
  schema: z.ZodType<Checked, Typed>;
  startingValues: NoInfer<Typed>;
  /** `changed` holds only the fields that differ from their starting values, ready for a PATCH. */
  save: (values: Checked, changed: Partial<Checked>) => Promise<unknown>;
}

export function useForm<Typed extends FieldValues, Checked extends FieldValues>({
  schema,
  startingValues,
  save,
}: FormOptions<Typed, Checked>): Form<Typed> {
  const form = useHookForm<Typed, unknown, FieldValues>({
    resolver: zodResolver(schema),
    defaultValues: startingValues as DefaultValues<Typed>,
  });
  const isSaving = useRef(false);

  function showFailure(error: unknown): void {
    const faults = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
      ([name]) => name in startingValues,
    );
    for (const [name, message] of faults)
      form.setError(name as FieldPath<Typed>, { message }, { shouldFocus: true });
    if (faults.length === 0) form.setError('root', { message: messageOf(error) });
  }

  function saveChecked(values: FieldValues): Promise<unknown> {
    // Measured from when the form opened, so that what others changed meanwhile is left alone.
    const opened: FieldValues = form.formState.defaultValues ?? {};
    const changed = Object.entries(values).filter(([name]) => form.getValues()[name] !== opened[name]);
    return save(values as Checked, Object.fromEntries(changed) as Partial<Checked>).catch(showFailure);
  }

  function submit(): void {
    if (isSaving.current) return;
    isSaving.current = true;
    void form
      .handleSubmit(saveChecked)()
      .finally(() => (isSaving.current = false));
  }

  return { ...form, submit };
}
