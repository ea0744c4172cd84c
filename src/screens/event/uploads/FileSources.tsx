import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button, Notice, Row } from '../../../components';
import { useDevice } from '../../../contexts/DeviceContext';
import type { PickedFile } from '../../../device/media';
import { space } from '../../../theme';
import { CameraSheet } from './CameraSheet';

interface FileSourcesProps {
  /** A photo comes already shrunk. */
  onPick: (file: PickedFile) => void;
}

/** The camera, the photo library and the PDF picker, side by side. */
export function FileSources({ onPick }: FileSourcesProps): ReactNode {
  const { media } = useDevice();
  const [camera, setCamera] = useState<'open' | 'refused'>();
  const settings = media.openSettings ? 'Settings' : "your browser's settings for this site";

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    setCamera((await media.askForCamera()) ? 'open' : 'refused');
  }

  async function pickPhoto(photo: PickedFile | undefined): Promise<void> {
    if (photo) onPick(await media.shrink(photo));
  }

  const sources = [
    { label: 'Camera', icon: Camera, onPress: openCamera },
    { label: 'Photos', icon: Images, onPress: () => media.choosePhoto().then(pickPhoto) },
    { label: 'PDF', icon: FileText, onPress: () => media.choosePdf().then((pdf) => pdf && onPick(pdf)) },
  ];

  return (
    <>
      <Row>
        {sources.map((source) => (
          <Button key={source.label} variant="soft" style={styles.source} {...source} />
        ))}
      </Row>
      {camera === 'refused' && (
        <Notice
          tone="caution"
          text={`Bunting needs the camera to take a photo. Allow it in ${settings}, or choose a photo or a PDF instead.`}
        >
          {media.openSettings && <Button variant="link" label="Open settings" onPress={media.openSettings} />}
        </Notice>
      )}
      {camera === 'open' && <CameraSheet onPhoto={pickPhoto} onClose={() => setCamera(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  source: {
    flex: 1,
    flexDirection: 'column',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: 0,
  },
});
