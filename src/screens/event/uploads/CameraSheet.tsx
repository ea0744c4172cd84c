import { CameraView } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Notice, Sheet } from '../../../components';
import type { PickedFile } from '../../../device/media';
import { colors, corners } from '../../../theme';

const SHARE_OF_WINDOW = 0.6;

interface CameraSheetProps {
  onPhoto: (photo: PickedFile) => Promise<void>;
  onClose: () => void;
}

/** Opened once the camera has been allowed. */
export function CameraSheet({ onPhoto, onClose }: CameraSheetProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const height = useWindowDimensions().height * SHARE_OF_WINDOW;

  async function shoot(): Promise<void> {
    if (!camera.current) return;
    const { uri } = await camera.current.takePictureAsync();
    await onPhoto({ uri, name: 'Photo', mime: 'image/jpeg' });
    onClose();
  }

  return (
    <Sheet
      title="Camera"
      onClose={onClose}
      footer={<Button icon={Camera} label="Take the photo" disabled={state !== 'ready'} onPress={shoot} />}
    >
      {state === 'failed' ? (
        <Notice
          tone="danger"
          text="The camera didn't start. Close any other app that uses it, or choose a photo."
        />
      ) : (
        <View style={[styles.frame, { height }]}>
          <CameraView
            ref={camera}
            facing="back"
            onCameraReady={() => setState('ready')}
            onMountError={() => setState('failed')}
            style={styles.viewfinder}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: corners.row, overflow: 'hidden', backgroundColor: colors.ink },
  viewfinder: { flex: 1 },
});
