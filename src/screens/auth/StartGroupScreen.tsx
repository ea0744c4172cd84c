import { newGroupSchema, type NewGroup } from '@bunting/core';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Button, Loaded, SearchableField, SubmitButton, TextField, useForm } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { requestNewGroup, useGroupOptions } from '../../services/auth.service';
import { CodeStep } from './components/CodeStep';
import { WelcomePage } from './components/WelcomePage';

// A phone may not know every zone, so that check is left to the server.
const formSchema = newGroupSchema.extend({ timezone: z.string() });

export function StartGroupScreen({ navigation }: ScreenProps<'StartGroup'>): ReactNode {
  const options = useGroupOptions();
  const [deviceZone] = useState(() => new Intl.DateTimeFormat().resolvedOptions().timeZone);
  const [pending, setPending] = useState<NewGroup>();
  const form = useForm({
    schema: formSchema,
    startingValues: { name: '', timezone: deviceZone, currency: 'USD', adminName: '', email: '' },
    async save(group) {
      await requestNewGroup(group);
      setPending(group);
    },
  });

  if (pending) {
    return (
      <CodeStep
        email={pending.email}
        submitLabel="Start the group"
        resend={() => requestNewGroup(pending)}
        onBack={() => setPending(undefined)}
      />
    );
  }
  return (
    <WelcomePage
      title="Start a new group"
      lead="You become its admin, and can then invite the rest of your board."
      footer={<Button variant="link" label="Back to sign in" onPress={() => navigation.popTo('SignIn')} />}
    >
      <TextField form={form} name="name" label="Group name" kind="name" placeholder="Your school's PTO" />
      <Loaded queries={[options]}>
        {({ timezones, currencies }) => (
          <>
            <SearchableField
              form={form}
              name="timezone"
              label="Time zone"
              hint="Your school's. Every time and reminder follows it."
              choices={timezones}
            />
            <SearchableField form={form} name="currency" label="Currency" choices={currencies} />
          </>
        )}
      </Loaded>
      <TextField form={form} name="adminName" label="Your name" kind="name" autoComplete="name" />
      <TextField form={form} name="email" label="Your email" kind="email" autoComplete="email" submits />
      <SubmitButton form={form} label="Email me a code" />
    </WelcomePage>
  );
}
