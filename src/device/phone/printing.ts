import { File } from 'expo-file-system';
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
    const pdf = new File((await printToFileAsync({ html, margins })).uri);
    const content = await pdf.bytes();
    pdf.delete();
    await sharing.shareFile({ name, mime: 'application/pdf', content });
  },
};
