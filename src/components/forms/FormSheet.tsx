import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from '../controls/Button';
import { confirm, type Confirmation } from '../overlays/dialogs';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import { SubmitButton } from './SubmitButton';
import type { Form } from './use-form';
import { useLeaveGuard } from './use-leave-guard';

/** A button under the form that asks, says what will go, and then removes the record. */
interface Removal extends Pick<Confirmation, 'title' | 'message'> {
  label: string;
  run: () => Promise<unknown>;
}

interface FormSheetProps<Typed extends FieldValues> extends Omit<SheetProps, 'pinned'> {
  form: Form<Typed>;
  submitLabel: string;
  removal?: Removal;
}

/** A form in a sheet. Closing it with something typed asks first. */
export function FormSheet<Typed extends FieldValues>({
  form,
  title,
  submitLabel,
  removal,
  onClose,
  children,
}: FormSheetProps<Typed>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });

  async function close(): Promise<void> {
    const mayClose =
      !isDirty ||
      (await confirm({
        title: 'Discard your changes?',
        message: "What you entered here hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destroys: true,
      }));
    if (mayClose) onClose();
  }

  useLeaveGuard(isDirty, close);

  async function remove({ label, run, ...question }: Removal): Promise<void> {
    if (!(await confirm({ ...question, confirmLabel: label, destroys: true }))) return;
    await run();
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={() => void close()}
      pinned={isDirty}
      footer={<SubmitButton form={form} label={submitLabel} />}
    >
      {children}
      {removal && <Button variant="dangerLink" label={removal.label} onPress={() => remove(removal)} />}
    </Sheet>
  );
}
