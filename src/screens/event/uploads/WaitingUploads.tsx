import { formatShare } from '@bunting/core';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { attempt, confirm, IconButton, ListRow, ProgressBar, Stack, Tag } from '../../../components';
import { useDevice } from '../../../contexts/DeviceContext';
import { dropUpload, sendUploadsNow, useUploads, type WaitingUpload } from '../../../stores/uploads.store';

const BAR_WIDTH = 72;

interface UploadRowProps {
  upload: WaitingUpload;
}

function UploadRow({ upload: { id, name, failure } }: UploadRowProps): ReactNode {
  const { media } = useDevice();
  const share = useUploads(({ sending }) => (sending?.id === id ? sending.share : undefined));
  const isRefused = failure?.isFinal === true;
  const tone = isRefused ? 'danger' : 'caution';

  async function drop(): Promise<void> {
    const mayDrop =
      isRefused ||
      (await confirm({
        title: 'Cancel this upload?',
        message: `"${name}" hasn't reached the server, and won't be sent.`,
        confirmLabel: 'Cancel upload',
        cancelLabel: 'Keep waiting',
        destroys: true,
      }));
    if (mayDrop) await dropUpload(id, media);
  }

  if (share !== undefined) {
    return (
      <ListRow
        stripe="action"
        title={name}
        detail={`Uploading, ${formatShare(share)}`}
        trailing={<ProgressBar share={share} width={BAR_WIDTH} />}
      />
    );
  }
  return (
    <ListRow
      stripe={tone}
      title={name}
      detail={failure?.reason}
      tags={<Tag tone={tone} label={isRefused ? 'Not uploaded' : 'Waiting to upload'} />}
      actions={
        <>
          {!isRefused && (
            <IconButton variant="bare" icon={RotateCw} label={`Send ${name} now`} onPress={sendUploadsNow} />
          )}
          <IconButton variant="bare" icon={X} label={`Remove ${name}`} onPress={() => attempt(drop)} />
        </>
      }
    />
  );
}

interface WaitingUploadsProps {
  uploads: WaitingUpload[];
}

/** Uploads that are on their way, waiting or refused. */
export function WaitingUploads({ uploads }: WaitingUploadsProps): ReactNode {
  return (
    uploads.length > 0 && (
      <Stack gap="sm">
        {uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
      </Stack>
    )
  );
}
