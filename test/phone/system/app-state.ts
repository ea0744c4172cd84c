import { AppState } from 'react-native';

/** Tells those who still listen to React Native's own mock of AppState. */
export function moveApp(state) {
  const { calls, results } = AppState.addEventListener.mock;
  for (const [index, [event, listener]] of [...calls.entries()]) {
    if (event === 'change' && results[index].value.remove.mock.calls.length === 0) listener(state);
  }
}
