import { codeEntrySchema, SIGN_IN_CODE } from '@bunting/core';
import type { ReactNode } from 'react';
import { Button, showToast, SubmitButton, TextField, useForm } from '../../../components';
import { signIn } from '../../../services/auth.service';
import { WelcomePage } from './WelcomePage';

interface CodeStepProps {
  email: string;
  submitLabel: string;
  resend: () => Promise<void>;
  onBack: () => void;
}

export function CodeStep({ email, submitLabel, resend, onBack }: CodeStepProps): ReactNode {
  const form = useForm({
    schema: codeEntrySchema.pick({ code: true }),
    startingValues: { code: '' },
    save: ({ code }) => signIn({ email, code }),
  });

  async function sendAnother(): Promise<void> {
    await resend();
    form.reset();
    showToast('We sent a new code.');
  }

  return (
    <WelcomePage
      title="Check your email"
      lead={`We sent a ${SIGN_IN_CODE.digits}-digit code to ${email}. It works for ${SIGN_IN_CODE.minutes} minutes.`}
      footer={
        <>
          <Button variant="link" label="Send a new code" onPress={sendAnother} />
          <Button variant="link" label="Use another address" onPress={onBack} />
        </>
      }
    >
      <TextField
        form={form}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        submits
      />
      <SubmitButton form={form} label={submitLabel} />
    </WelcomePage>
  );
}
