import { downloadName, formatSize, isImage, joinDetails, type EventFile } from '@bunting/core';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, type ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Loaded, Sheet, Text } from '../../../../components';
import { useDevice } from '../../../../contexts/DeviceContext';
import { asImageUri, useFileContent } from '../../../../services/files.service';
import { colors, corners } from '../../../../theme';
import { KIND_NAMES } from './file-kinds';

const SHARE_OF_WINDOW = 0.55;

interface FileProps {
  file: EventFile;
}

function Picture({ file: { name, mime }, content }: FileProps & { content: Uint8Array }): ReactNode {
  const height = useWindowDimensions().height * SHARE_OF_WINDOW;
  const source = useMemo(() => ({ uri: asImageUri(content, mime) }), [content, mime]);
  return (
    <Image
      accessible
      aria-label={name}
      source={source}
      resizeMode="contain"
      style={[styles.picture, { height }]}
    />
  );
}

function UploadPreview({ file }: FileProps): ReactNode {
  const { media, sharing } = useDevice();
  return (
    <Loaded queries={[useFileContent(file)]}>
      {(content) => (
        <>
          <Text variant="detail">{joinDetails(KIND_NAMES[file.kind].one, formatSize(file.sizeBytes))}</Text>
          {isImage(file) ? (
            <Picture file={file} content={content} />
          ) : (
            <Button icon={FileText} label="Open the PDF" onPress={() => media.viewPdf(content)} />
          )}
          <Button
            variant="soft"
            icon={Download}
            label="Save a copy"
            onPress={() => sharing.shareFile({ name: downloadName(file), mime: file.mime, content })}
          />
        </>
      )}
    </Loaded>
  );
}

interface PreviewSheetProps extends FileProps {
  /** Given for those who may edit. */
  onEdit?: () => void;
  onClose: () => void;
}

export function PreviewSheet({ file, onEdit, onClose }: PreviewSheetProps): ReactNode {
  const isNote = file.kind === 'note';
  return (
    <Sheet title={file.name} onClose={onClose}>
      {isNote ? <Text selectable>{file.noteText}</Text> : <UploadPreview file={file} />}
      {onEdit && (
        <Button
          variant="link"
          icon={Pencil}
          label={isNote ? 'Edit or delete' : 'Rename or delete'}
          onPress={onEdit}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', borderRadius: corners.row, backgroundColor: colors.wash },
});
