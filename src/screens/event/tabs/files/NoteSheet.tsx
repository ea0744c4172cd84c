import { newNoteSchema, type EventFile } from '@bunting/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FormSheet, TextField, useForm } from '../../../../components';
import { useFileChanges } from '../../../../services/files.service';
import { useNewId } from '../../../../utils/use-new-id';

interface NoteSheetProps {
  eventId: string;
  /** Missing for a new one. */
  note?: EventFile;
  onClose: () => void;
}

const noteFormSchema = newNoteSchema.pick({ name: true, noteText: true });

export function NoteSheet({ eventId, note, onClose }: NoteSheetProps): ReactNode {
  const id = useNewId();
  const { add, update, remove } = useFileChanges(eventId);
  const form = useForm({
    schema: noteFormSchema,
    startingValues: { name: note?.name ?? '', noteText: note?.noteText ?? '' },
    save: (values, changes) =>
      (note ? update({ id: note.id, changes }) : add({ ...values, kind: 'note', id })).then(onClose),
  });
  const removal = note && {
    label: 'Delete note',
    title: 'Delete this note?',
    message: `"${note.name}" will be gone for the whole board.`,
    run: () => remove(note.id),
  };

  return (
    <FormSheet
      form={form}
      title={note ? 'Edit note' : 'New note'}
      submitLabel={note ? 'Save' : 'Add note'}
      removal={removal}
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" placeholder="For next year" />
      <TextField form={form} name="noteText" label="Note" kind="paragraphs" style={styles.text} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 160 },
});
