import type { ReactNode } from 'react';
import type { z } from 'zod';
import { FormSheet, TextField, useForm } from '../../../components';

interface NameSheetProps {
  title: string;
  /** Who gets to see the name. */
  hint: string;
  name: string;
  schema: z.ZodType<{ name: string }, { name: string }>;
  rename: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameSheet({ title, hint, name, schema, rename, onClose }: NameSheetProps): ReactNode {
  const form = useForm({
    schema,
    startingValues: { name },
    save: (values) => rename(values.name).then(onClose),
  });
  return (
    <FormSheet form={form} title={title} submitLabel="Save" onClose={onClose}>
      <TextField form={form} name="name" label="Name" kind="name" hint={hint} submits />
    </FormSheet>
  );
}
