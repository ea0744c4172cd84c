import { FILE_KINDS, formatSize, joinDetails, type EventFile, type FileKind } from '@bunting/core';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import {
  EmptyState,
  FloatingAction,
  List,
  ListRow,
  Loaded,
  MenuSheet,
  SectionHeading,
} from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import type { EventTabProps } from '../../../../navigation/types';
import { useFiles } from '../../../../services/files.service';
import { useMembers, usePeople } from '../../../../services/members.service';
import { useMyUploads } from '../../../../stores/uploads.store';
import { Thumbnail } from '../../uploads/Thumbnail';
import { WaitingUploads } from '../../uploads/WaitingUploads';
import { EditUploadSheet } from './EditUploadSheet';
import { KIND_NAMES } from './file-kinds';
import { NewUploadSheet } from './NewUploadSheet';
import { NoteSheet } from './NoteSheet';
import { PreviewSheet } from './PreviewSheet';

type OpenSheet =
  | { kind: 'menu' | 'newUpload' }
  | { kind: 'note'; file?: EventFile }
  | { kind: 'preview' | 'editUpload'; file: EventFile };

/** Each kind that has files, followed by those files, newest first. */
function rowsOf(files: EventFile[]): (FileKind | EventFile)[] {
  return FILE_KINDS.flatMap((kind) => {
    const ofKind = files.filter((file) => file.kind === kind).reverse();
    return ofKind.length > 0 ? [kind, ...ofKind] : [];
  });
}

export function FilesTab({ event }: EventTabProps<'Files'>): ReactNode {
  const { canEdit } = useBoard();
  const queries = [useFiles(event.id), useMembers()] as const;
  const people = usePeople();
  const uploads = useMyUploads(event.id);
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);
  const edit = (file: EventFile): void =>
    setSheet({ kind: file.kind === 'note' ? 'note' : 'editUpload', file });

  function renderRow(row: FileKind | EventFile): ReactNode {
    if (typeof row === 'string') return <SectionHeading title={KIND_NAMES[row].many} />;
    return (
      <ListRow
        leading={<Thumbnail file={row} />}
        title={row.name}
        detail={joinDetails(people.find(row.addedBy)?.name, row.kind !== 'note' && formatSize(row.sizeBytes))}
        onPress={() => setSheet({ kind: 'preview', file: row })}
      />
    );
  }

  const emptyState = (
    <EmptyState
      icon={FolderOpen}
      title="No notes or files yet"
      hint={
        canEdit
          ? 'Keep notes, contracts, flyers and photos here, where the whole board can find them.'
          : "The board's notes, contracts, flyers and photos will show here."
      }
    />
  );

  return (
    <Loaded queries={[...queries]}>
      {(files) => (
        <>
          <List
            items={rowsOf(files)}
            keyOf={(row) => (typeof row === 'string' ? row : row.id)}
            kindOf={(row) => (typeof row === 'string' ? 'heading' : 'file')}
            renderItem={renderRow}
            refreshes={[...queries]}
            header={<WaitingUploads uploads={uploads} />}
            empty={uploads.length === 0 ? emptyState : undefined}
          />
          {canEdit && <FloatingAction label="Add" onPress={() => setSheet({ kind: 'menu' })} />}
          {sheet?.kind === 'menu' && (
            <MenuSheet
              title="Add to this event"
              onClose={close}
              items={[
                {
                  label: 'Write a note',
                  icon: StickyNote,
                  leadsOn: true,
                  onPress: () => setSheet({ kind: 'note' }),
                },
                {
                  label: 'Upload a photo or PDF',
                  icon: Upload,
                  leadsOn: true,
                  onPress: () => setSheet({ kind: 'newUpload' }),
                },
              ]}
            />
          )}
          {sheet?.kind === 'note' && <NoteSheet eventId={event.id} note={sheet.file} onClose={close} />}
          {sheet?.kind === 'newUpload' && <NewUploadSheet eventId={event.id} onClose={close} />}
          {sheet?.kind === 'editUpload' && <EditUploadSheet file={sheet.file} onClose={close} />}
          {sheet?.kind === 'preview' && (
            <PreviewSheet
              file={sheet.file}
              onEdit={canEdit ? () => edit(sheet.file) : undefined}
              onClose={close}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
