import { focusManager } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, Notice } from '../../components';
import { useDevice } from '../../contexts/DeviceContext';

export function BlockedBannersNotice(): ReactNode {
  const { notifications: banners } = useDevice();
  const [areBlocked, setAreBlocked] = useState(false);

  useEffect(() => {
    const check = (): void => void banners.areBlocked().then(setAreBlocked);
    check();
    // Again on the way back from the system's settings.
    return focusManager.subscribe(check);
  }, [banners]);

  return (
    areBlocked && (
      <Notice
        tone="caution"
        text="This phone doesn't allow Bunting's notifications, so they show only inside the app."
      >
        <Button variant="link" label="Open settings" onPress={openSettings} />
      </Notice>
    )
  );
}
