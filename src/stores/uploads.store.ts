// Uploads that have not reached the server yet. They belong to an address and not to a token, so they outlast one.
import type { Expense, NewUpload } from '@bunting/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { Media } from '../device/media';
import { useSession } from './session.store';

// One key for each upload, so that two browser tabs never write over each other's.
const KEY_PREFIX = 'bunting.upload.';

/** The expense that a receipt is for, named by its own id or by its shopping item's. */
export type ReceiptOwner = { expenseId: string } | { shoppingItemId: string };

interface UploadFailure {
  reason: string;
  /** A refused upload is shown, and not tried again. */
  isFinal: boolean;
}

export interface WaitingUpload extends NewUpload {
  /** Also the id of its copy on the device, and of its record on the server. */
  id: string;
  email: string | null;
  eventId: string;
  mime: string;
  queuedAt: number;
  receiptFor?: ReceiptOwner;
  failure?: UploadFailure;
}

interface Uploads {
  waiting: WaitingUpload[];
  /** The one that is on its way, and how much of it has gone. */
  sending: { id: string; share: number } | null;
  /** Rises whenever there is a reason to send now. */
  nudges: number;
}

export const useUploads = create<Uploads>(() => ({ waiting: [], sending: null, nudges: 0 }));

export function isOwner(expense: Expense, owner: ReceiptOwner): boolean {
  return 'expenseId' in owner
    ? owner.expenseId === expense.id
    : owner.shoppingItemId === expense.shoppingItemId;
}

export function useMyUploads(eventId: string): WaitingUpload[] {
  const email = useSession((session) => session.email);
  return useUploads(({ waiting }) => waiting).filter(
    (upload) => upload.email === email && upload.eventId === eventId,
  );
}

export function sendUploadsNow(): void {
  useUploads.setState(({ nudges }) => ({ nudges: nudges + 1 }));
}

/** Reads the queue from the device, oldest first. */
export async function loadUploads(): Promise<WaitingUpload[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const waiting = (await Promise.all(keys.map((key) => AsyncStorage.getItem(key))))
    .flatMap((stored) => (stored ? (JSON.parse(stored) as WaitingUpload) : []))
    .sort((one, other) => one.queuedAt - other.queuedAt);
  useUploads.setState({ waiting });
  return waiting;
}

async function write(upload: WaitingUpload): Promise<void> {
  await AsyncStorage.setItem(KEY_PREFIX + upload.id, JSON.stringify(upload));
  await loadUploads();
}

export async function saveUpload(upload: WaitingUpload): Promise<void> {
  await write(upload);
  sendUploadsNow();
}

/** An upload that was dropped while it was on its way stays dropped. */
export async function noteFailure(id: string, failure: UploadFailure): Promise<void> {
  const upload = (await loadUploads()).find((waiting) => waiting.id === id);
  if (upload) await write({ ...upload, failure });
}

export async function dropUpload(id: string, media: Media): Promise<void> {
  await AsyncStorage.removeItem(KEY_PREFIX + id);
  await media.discardCopy(id);
  await loadUploads();
}

export function countWaitingUploads(email: string | null): number {
  const { waiting } = useUploads.getState();
  return waiting.filter((upload) => upload.email === email && !upload.failure?.isFinal).length;
}

export async function dropWaitingUploads(email: string | null, media: Media): Promise<void> {
  for (const upload of await loadUploads()) {
    if (upload.email === email) await dropUpload(upload.id, media);
  }
}
