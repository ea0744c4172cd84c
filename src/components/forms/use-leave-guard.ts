import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** In a browser, Back and Reload pass a sheet by. While it holds unsaved text, this makes them ask too. */
export function useLeaveGuard(isUnsaved: boolean, askToClose: () => Promise<void>): void {
  const navigation = useNavigation();
  const ask = useEffectEvent(askToClose);

  useEffect(() => {
    if (!isUnsaved || Platform.OS !== 'web') return undefined;
    const holdPage = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', holdPage);
    const releaseScreen = navigation.addListener('beforeRemove', (event) => {
      event.preventDefault();
      void ask();
    });
    return () => {
      window.removeEventListener('beforeunload', holdPage);
      releaseScreen();
    };
  }, [isUnsaved, navigation]);
}
