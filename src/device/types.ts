// What the app asks of the phone or browser that it runs on.
import type { DeviceCalendar } from './calendar';
import type { Media } from './media';
import type { LocalNotifications } from './notifications';

export interface Device {
  /** The server that a browser loaded the app from. */
  servedFrom?: string;
  tokenStorage: TokenStorage;
  sharing: Sharing;
  printing: Printing;
  calendar: DeviceCalendar;
  media: Media;
  notifications: LocalNotifications;
}

export interface TokenStorage {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface SharedFile {
  name: string;
  mime: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface Sharing {
  /** Opens the share sheet. A browser that has none copies the link. */
  shareLink(link: { text: string; url: string }): Promise<'shared' | 'copied'>;
  copy(text: string): Promise<void>;
  /** The share sheet on a phone, a download in a browser. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface Printing {
  print(html: string): Promise<void>;
  /** Missing in a browser, whose print dialog saves PDFs itself. */
  sharePdf?: (html: string, name: string) => Promise<void>;
}
