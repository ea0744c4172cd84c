import { setStringAsync } from 'expo-clipboard';
import type { Sharing } from '../types';

// A browser may first ask whether to download, and only then read the file.
const DOWNLOAD_GRACE_MS = 60_000;

export const sharing: Sharing = {
  async shareLink({ text, url }) {
    try {
      await navigator.share({ text, url });
    } catch (error) {
      const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
      if (!wasDismissed) return sharing.copy(url).then(() => 'copied');
    }
    return 'shared';
  },

  async copy(text) {
    if (!(await setStringAsync(text))) throw new Error('The browser refused the clipboard');
  },

  async shareFile({ name, mime, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mime }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  },
};
