import type { TokenStorage } from '../types';

const KEY = 'bunting.token';

export const tokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
