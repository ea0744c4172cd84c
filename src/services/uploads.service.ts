// Every upload goes through the queue, so one that fails is already safe on the device.
import type { Media, PickedFile } from '../device/media';
import { useSession } from '../stores/session.store';
import {
  dropUpload,
  loadUploads,
  noteFailure,
  saveUpload,
  useUploads,
  type WaitingUpload,
} from '../stores/uploads.store';
import { hasCode, isRefusal, messageOf } from '../utils/api-error';
import { newId } from '../utils/use-new-id';
import { attachReceipt } from './expenses.service';
import { filesPath } from './files.service';
import { transfer } from './transfer';

/** An expired token, a proxy's time-out and "slow down" say nothing against the file. */
const PASSING_STATUSES = [401, 408, 429];

export interface UploadListener {
  /** The upload shows as on its way until this resolves. */
  onArrival: (upload: WaitingUpload) => Promise<void>;
  onRefusal: (upload: WaitingUpload, reason: string) => void;
}

type UploadDetails = Pick<WaitingUpload, 'eventId' | 'kind' | 'name' | 'receiptFor'>;

export async function queueUpload(media: Media, file: PickedFile, details: UploadDetails): Promise<void> {
  const id = newId();
  const { email } = useSession.getState();
  await media.keepCopy(id, file);
  await saveUpload({ ...details, id, email, mime: file.mime, queuedAt: Date.now() });
}

async function send({ id, eventId, kind, name, receiptFor }: WaitingUpload, content: Blob): Promise<void> {
  const data = new FormData();
  for (const [part, value] of Object.entries({ id, kind, name })) data.append(part, value);
  data.append('file', content);

  await transfer(
    { method: 'POST', url: filesPath(eventId), data, headers: { 'Content-Type': 'multipart/form-data' } },
    (share) => useUploads.setState(({ sending }) => (sending?.id === id ? { sending: { id, share } } : {})),
  );
  if (receiptFor) await attachReceipt(eventId, receiptFor, id);
}

async function tryToSend(upload: WaitingUpload, media: Media, listener: UploadListener): Promise<void> {
  const { id, mime } = upload;

  function refuse(reason: string): Promise<void> {
    listener.onRefusal(upload, reason);
    return noteFailure(id, { isFinal: true, reason });
  }

  useUploads.setState({ sending: { id, share: 0 } });
  try {
    const content = await media.copyAsFormPart(id, mime);
    if (!content) return await refuse('This file is no longer on this device. Add it again.');
    await send(upload, content);
    await listener.onArrival(upload);
    await dropUpload(id, media);
  } catch (error) {
    // Its event can't be opened any more, so nothing else would ever take it off the device.
    if (hasCode(error, 'membership_removed')) {
      listener.onRefusal(upload, messageOf(error));
      return await dropUpload(id, media);
    }
    const isFinal = isRefusal(error) && !PASSING_STATUSES.some((status) => status === error.status);
    await (isFinal ? refuse(error.message) : noteFailure(id, { isFinal, reason: messageOf(error) }));
  } finally {
    useUploads.setState({ sending: null });
  }
}

/** Tries each of the signed-in member's uploads once. One keeps its id, so a second try makes no second file. */
export async function sendWaitingUploads(media: Media, listener: UploadListener): Promise<void> {
  for (const { id } of await loadUploads()) {
    // Both can change while an earlier upload is on its way.
    const { email, token } = useSession.getState();
    const upload = useUploads.getState().waiting.find((waiting) => waiting.id === id);
    if (token && upload?.email === email && !upload.failure?.isFinal)
      await tryToSend(upload, media, listener);
  }
}
