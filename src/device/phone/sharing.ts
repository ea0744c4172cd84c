import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../types';

// A name may take 255 bytes, and a character up to four.
const STEM_LENGTH = 60;

/** A file's name is its owner's text, and must not steer where the file goes. */
function asFileName(name: string): string {
  const plain = name.replace(/^\.|[/\\:*?"<>|%#[\]^]/g, '-');
  const [stem = '', extension = ''] = plain.split(/(?=\.\w{1,5}$)/);
  return [...stem].slice(0, STEM_LENGTH).join('') + extension;
}

export const sharing: Sharing = {
  async shareLink({ text, url }) {
    // Android drops the separate `url`, so the link goes in the message.
    await Share.share({ message: `${text}\n${url}` });
    return 'shared';
  },

  async copy(text) {
    await setStringAsync(text);
  },

  async shareFile({ name, mime, content }) {
    // The other app may read after the sheet has closed, so a copy stays until the next share.
    const folder = new Directory(Paths.cache, 'shared');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, asFileName(name));
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
  },
};
