// A link that arrives before sign-in waits here, and opens afterwards.
import {
  findFocusedRoute,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
} from '@react-navigation/native';
import { links } from './links';
import type { StackParams } from './types';

// After Sign out, a browser's address still names the More tab.
const NO_DESTINATIONS = ['SignIn', 'StartGroup', 'More'];

let held: InitialState | undefined;

export const linksBeforeSignIn: LinkingOptions<StackParams> = {
  ...links,
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const screen = state && findFocusedRoute(state)?.name;
    if (!screen || NO_DESTINATIONS.includes(screen)) return state;
    held = state;
    return undefined;
  },
};

export function heldLink(): InitialState | undefined {
  return held;
}

export function releaseHeldLink(): void {
  held = undefined;
}
