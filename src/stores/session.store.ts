import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { TokenStorage } from '../device/types';

const STORAGE_KEY = 'bunting.session';

interface Session {
  isRestored: boolean;
  token: string | null;
  /** Outlasts an expired token, so that signing in again starts from the right address. */
  email: string | null;
  chosenOrgId: string | null;
}

export const useSession = create<Session>(() => ({
  isRestored: false,
  token: null,
  email: null,
  chosenOrgId: null,
}));

export function chooseBoard(orgId: string): void {
  useSession.setState({ chosenOrgId: orgId });
}

async function readStored(tokenStorage: TokenStorage): Promise<Partial<Session>> {
  const [token, rest] = await Promise.all([tokenStorage.read(), AsyncStorage.getItem(STORAGE_KEY)]);
  // iOS keeps the keychain through a reinstall, which should not sign anyone in.
  return rest ? { ...(JSON.parse(rest) as Partial<Session>), token } : {};
}

/** Reads the stored session and keeps it stored, until the returned function is called. */
export function restoreSession(tokenStorage: TokenStorage): () => void {
  void readStored(tokenStorage)
    .catch(() => ({}))
    .then((stored) => useSession.setState({ ...stored, isRestored: true }));

  return useSession.subscribe(({ token, email, chosenOrgId }, before) => {
    if (!before.isRestored) return;
    if (token !== before.token) void (token ? tokenStorage.write(token) : tokenStorage.clear());
    void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ email, chosenOrgId }));
  });
}
