import { CONTACT_KINDS, newContactSchema, type Contact } from '@bunting/core';
import type { ReactNode } from 'react';
import { ChoiceField, FormSheet, showToast, TextField, useForm } from '../../../components';
import { useContactChanges } from '../../../services/contacts.service';
import { useNewId } from '../../../utils/use-new-id';
import { KINDS } from './kinds';

interface ContactSheetProps {
  /** Missing for a new one, which starts as `startingKind`. */
  contact?: Contact;
  startingKind: Contact['kind'];
  onClose: () => void;
}

const KIND_CHOICES = CONTACT_KINDS.map((value) => ({ value, label: KINDS[value].label }));
const BLANK = { name: '', company: '', phone: '', email: '', notes: '' };

export function ContactSheet({ contact, startingKind, onClose }: ContactSheetProps): ReactNode {
  const id = useNewId();
  const { add, update, remove } = useContactChanges();
  const { kind, name, company, phone, email, notes } = contact ?? { ...BLANK, kind: startingKind };
  const form = useForm({
    schema: newContactSchema,
    startingValues: { kind, name, company, phone, email, notes },
    async save(values, changes) {
      await (contact ? update({ id: contact.id, changes }) : add({ ...values, id }));
      onClose();
      // The card may be far down the list, or hidden by a search.
      showToast(`${values.name} was saved.`);
    },
  });
  const removal = contact && {
    label: 'Delete contact',
    title: 'Delete this contact?',
    message: `${contact.name}'s details and notes will be gone for the whole board.`,
    run: () => remove(contact.id),
  };

  return (
    <FormSheet
      form={form}
      title={contact ? 'Edit contact' : 'New contact'}
      submitLabel={contact ? 'Save' : 'Add contact'}
      removal={removal}
      onClose={onClose}
    >
      <ChoiceField form={form} name="kind" label="Kind" choices={KIND_CHOICES} />
      <TextField form={form} name="name" label="Name" kind="name" submits />
      <TextField form={form} name="company" label="Company" kind="name" submits />
      <TextField form={form} name="phone" label="Phone" kind="phone" submits />
      <TextField form={form} name="email" label="Email" kind="email" submits />
      <TextField form={form} name="notes" label="Notes" kind="paragraphs" />
    </FormSheet>
  );
}
