import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { AppState } from 'react-native';

/** Tells react-query when the device has a network and the app is in front, until the returned function is called. */
export function followDevice(): () => void {
  let reports = 0;

  function report({ type }: NetworkState): void {
    reports += 1;
    // Not `isConnected`, which Android denies to any kind of network that it can't name.
    onlineManager.setOnline(type !== NetworkStateType.NONE);
  }

  async function askAboutNetwork(): Promise<void> {
    const reportsBefore = reports;
    const state = await getNetworkStateAsync();
    // A change that was reported meanwhile is newer than this answer.
    if (reports === reportsBefore) report(state);
  }

  const subscriptions = [
    addNetworkStateListener(report),
    AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      // A suspended app hears of no changes.
      if (state === 'active') void askAboutNetwork();
    }),
  ];
  void askAboutNetwork();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
