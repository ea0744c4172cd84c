import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { device } from './src/device/device';

// A browser finds the API where it found the app, so only a phone build needs the address.
registerRootComponent(createApp({ device, apiUrl: device.servedFrom ?? process.env.EXPO_PUBLIC_API_URL }));
