import { toByteArray } from 'base64-js';
import { printAsync, printToFileAsync, type PrintOptions } from 'expo-print';
import type { Printing } from '../types';
import { sharing } from './sharing';

// iOS ignores the document's own @page margins. These are in points.
const margins = { top: 42, right: 42, bottom: 42, left: 42 };

export async function openPrintDialog(options: PrintOptions): Promise<void> {
  try {
    await printAsync(options);
  } catch (error) {
    // iOS reports a dismissed print dialog as an error.
    if (!(error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE')) throw error;
  }
}

export const printing: Printing = {
  print: (html) => openPrintDialog({ html, margins }),

  async sharePdf(html, name) {
    // Not from its file, which Expo Go on Android keeps the app from reading.
    const { base64 } = await printToFileAsync({ html, margins, base64: true });
    const content = new Uint8Array(toByteArray(base64 as string));
    await sharing.shareFile({ name, mime: 'application/pdf', content });
  },
};
