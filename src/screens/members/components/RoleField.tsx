import { ROLE_DESCRIPTIONS, ROLES, type Role } from '@bunting/core';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { ChoiceField, type FieldProps } from '../../../components';

const CHOICES = ROLES.map((role) => ({ value: role, label: ROLE_DESCRIPTIONS[role].label }));

/** The roles, over what the chosen one may do. */
export function RoleField<Typed extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Typed>, 'form' | 'name'>): ReactNode {
  const role: Role = useWatch({ control: form.control, name });
  return (
    <ChoiceField
      form={form}
      name={name}
      label="Role"
      choices={CHOICES}
      hint={ROLE_DESCRIPTIONS[role].summary}
    />
  );
}
