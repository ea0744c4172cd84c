// The app's dev entry. Metro serves the app, so it is handed the address of the API that runs beside it.
import { registerRootComponent } from 'expo';
import { createApp } from '../App';
import { device } from '../src/device/device';

registerRootComponent(createApp({ device, apiUrl: process.env.EXPO_PUBLIC_API_URL }));
