import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { motion } from '../../theme';
import { messageOf } from '../../utils/api-error';

export interface Toast {
  text: string;
  action?: { label: string; onPress: () => unknown };
  isFailure?: boolean;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let expiry: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(expiry);
  useToast.setState({ toast: null });
}

export function showToast(text: string, options: Omit<Toast, 'text'> = {}): void {
  clearTimeout(expiry);
  expiry = setTimeout(hideToast, motion.toastMs);
  useToast.setState({ toast: { text, ...options } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showFailure(error: unknown): void {
  showToast(messageOf(error), { isFailure: true });
}

/** Starts something that has no form to show its failure in. */
export function attempt(action: () => unknown): void {
  new Promise((resolve) => resolve(action())).catch(showFailure);
}
