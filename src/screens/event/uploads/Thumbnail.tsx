import { isImage, type EventFile } from '@bunting/core';
import FileText from 'lucide-react-native/icons/file-text';
import Picture from 'lucide-react-native/icons/image';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '../../../components';
import { useThumbnailUri } from '../../../services/files.service';
import { colors, corners, sizes } from '../../../theme';

interface TileProps {
  icon: Glyph;
  /** Covers the icon once it is drawn. */
  imageUri?: string;
  /** An outline, where a file could be. */
  empty?: boolean;
}

export function Tile({ icon, imageUri, empty }: TileProps): ReactNode {
  return (
    <View aria-hidden style={[styles.tile, empty ? styles.empty : styles.filled]}>
      <Icon glyph={icon} color={empty ? 'inkFaint' : 'actionInk'} />
      {imageUri ? <Image source={{ uri: imageUri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

interface ThumbnailProps {
  file: EventFile;
}

export function Thumbnail({ file }: ThumbnailProps): ReactNode {
  const uploadIcon = isImage(file) ? Picture : FileText;
  return <Tile icon={file.kind === 'note' ? StickyNote : uploadIcon} imageUri={useThumbnailUri(file)} />;
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: corners.field,
    overflow: 'hidden',
  },
  filled: { backgroundColor: colors.actionWash, borderColor: colors.line },
  empty: { borderStyle: 'dashed', borderColor: colors.inkFaint },
});
