import { fitFileName } from '@bunting/core';
import { useDevice } from '../../../contexts/DeviceContext';
import type { PickedFile } from '../../../device/media';
import { queueUpload } from '../../../services/uploads.service';
import type { ReceiptOwner } from '../../../stores/uploads.store';

type QueueReceipt = (file: PickedFile, owner: ReceiptOwner, purchase: string) => Promise<void>;

export function useQueueReceipt(eventId: string): QueueReceipt {
  const { media } = useDevice();
  return (file, receiptFor, purchase) => {
    // A PDF's name means something to its owner, and "IMG_4021" doesn't.
    const name = fitFileName(file.mime === 'application/pdf' ? file.name : `Receipt for ${purchase}`);
    return queueUpload(media, file, { eventId, kind: 'receipt', name, receiptFor });
  };
}
