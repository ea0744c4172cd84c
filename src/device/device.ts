import { calendar } from './phone/calendar';
import { media } from './phone/media';
import { notifications } from './phone/notifications';
import { printing } from './phone/printing';
import { sharing } from './phone/sharing';
import { tokenStorage } from './phone/token-storage';
import type { Device } from './types';

export const device: Device = { tokenStorage, sharing, printing, calendar, media, notifications };
