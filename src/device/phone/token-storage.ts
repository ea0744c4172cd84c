import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../types';

const KEY = 'bunting.token';

export const tokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (token) => SecureStore.setItemAsync(KEY, token),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
