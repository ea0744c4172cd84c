import { calendar } from './browser/calendar';
import { media } from './browser/media';
import { notifications } from './browser/notifications';
import { printing } from './browser/printing';
import { sharing } from './browser/sharing';
import { tokenStorage } from './browser/token-storage';
import type { Device } from './types';

export const device: Device = {
  servedFrom: window.location.origin,
  tokenStorage,
  sharing,
  printing,
  calendar,
  media,
  notifications,
};
