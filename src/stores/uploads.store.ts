// Uploads that have not reached the server yet. They belong to an address and not to a token, so they outlast one.
import type { NewUpload } from '@bunting/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { Media } from '../device/media';

// One key for each upload, so that two browser tabs never write over each other's.
const KEY_PREFIX = 'bunting.upload.';

/** The expense that a receipt is for, named by its own id or by its shopping item's. */
export type ReceiptOwner = { expenseId: string } | { shoppingItemId: string };

export interface WaitingUpload extends NewUpload {
  /** Also the id of its copy on the device, and of its record on the server. */
  id: string;
  email: string;
  eventId: string;
  mime: string;
  queuedAt: number;
  receiptFor?: ReceiptOwner;
  /** Why it was turned down. It is not tried again. */
  refusal?: string;
}

interface Uploads {
  waiting: WaitingUpload[];
  /** The one that is on its way, and how much of it has gone. */
  sending: { id: string; share: number } | null;
}

export const useUploads = create<Uploads>(() => ({ waiting: [], sending: null }));

/** Reads the queue from the device, oldest first. */
export async function loadUploads(): Promise<WaitingUpload[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const waiting = (await AsyncStorage.multiGet(keys))
    .flatMap(([, stored]) => (stored ? (JSON.parse(stored) as WaitingUpload) : []))
    .sort((one, other) => one.queuedAt - other.queuedAt);
  useUploads.setState({ waiting });
  return waiting;
}

export async function saveUpload(upload: WaitingUpload): Promise<void> {
  await AsyncStorage.setItem(KEY_PREFIX + upload.id, JSON.stringify(upload));
  await loadUploads();
}

export async function dropUpload(id: string, media: Media): Promise<void> {
  await AsyncStorage.removeItem(KEY_PREFIX + id);
  await loadUploads();
  await media.discardCopy(id);
}

export function countWaitingUploads(email: string | null): number {
  return useUploads.getState().waiting.filter((upload) => upload.email === email && !upload.refusal).length;
}

export async function dropWaitingUploads(email: string | null, media: Media): Promise<void> {
  for (const upload of await loadUploads()) {
    if (upload.email === email) await dropUpload(upload.id, media);
  }
}
