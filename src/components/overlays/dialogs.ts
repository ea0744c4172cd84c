import { openSettings } from 'expo-linking';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface Question<Answer extends string> {
  title: string;
  message: string;
  /** The first is the main one. */
  answers: { value: Answer; label: string; destroys?: boolean }[];
  cancelLabel?: string;
}

export interface OpenQuestion extends Question<string> {
  settle: (answer: string | undefined) => void;
}

export const useDialog = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

/** Resolves to the chosen answer, or to undefined when the dialog is dismissed. */
export function ask<const Answer extends string>(question: Question<Answer>): Promise<Answer | undefined> {
  useDialog.getState().question?.settle(undefined);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function settle(answer: string | undefined): void {
      useDialog.setState({ question: null });
      resolve(answer as Answer | undefined);
    }
    useDialog.setState({ question: { ...question, settle } });
  });
}

export interface Confirmation extends Omit<Question<string>, 'answers'> {
  confirmLabel: string;
  destroys?: boolean;
}

export async function confirm({ confirmLabel, destroys, ...question }: Confirmation): Promise<boolean> {
  return (await ask({ ...question, answers: [{ value: 'yes', label: confirmLabel, destroys }] })) === 'yes';
}

/** After a refused permission: says what it was for, and offers the system's settings. */
export async function explainRefusedPermission(title: string, message: string): Promise<void> {
  if (await confirm({ title, message, confirmLabel: 'Open settings', cancelLabel: 'Not now' }))
    await openSettings();
}
