import { codeRequestSchema } from '@bunting/core';
import { useState, type ReactNode } from 'react';
import { Button, SubmitButton, TextField, useForm } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { requestCode } from '../../services/auth.service';
import { useSession } from '../../stores/session.store';
import { CodeStep } from './components/CodeStep';
import { WelcomePage } from './components/WelcomePage';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const lastEmail = useSession((session) => session.email);
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm({
    schema: codeRequestSchema,
    startingValues: { email: route.params?.email ?? lastEmail ?? '' },
    async save({ email }) {
      await requestCode(email);
      setSentTo(email);
    },
  });

  if (sentTo) {
    return (
      <CodeStep
        email={sentTo}
        submitLabel="Sign in"
        resend={() => requestCode(sentTo)}
        onBack={() => setSentTo(undefined)}
      />
    );
  }
  return (
    <WelcomePage
      title="Bunting"
      lead="Plan your school's events together, and fill every volunteer spot from one link."
      footer={
        <>
          <Button
            variant="link"
            label="I already have a code"
            onPress={form.handleSubmit(({ email }) => setSentTo(String(email)))}
          />
          <Button
            variant="link"
            label="Start a new group"
            onPress={() => navigation.navigate('StartGroup')}
          />
        </>
      }
    >
      <TextField
        form={form}
        name="email"
        label="Email"
        kind="email"
        autoComplete="email"
        hint="The address that your board invited."
        submits
      />
      <SubmitButton form={form} label="Email me a code" />
    </WelcomePage>
  );
}
