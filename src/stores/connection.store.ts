import { create } from 'zustand';

/** How calls are faring on a device that does have a network. */
interface Connection {
  slowCalls: number;
  /** Whether the last call that ended got no answer from the server. */
  isUnanswered: boolean;
}

export const useConnection = create<Connection>(() => ({ slowCalls: 0, isUnanswered: false }));

const SLOW_AFTER_MS = 2000;

/** Counts a call as slow from two seconds on, until the returned function is called. */
export function watchForSlowness(): () => void {
  const count = (step: number): void =>
    useConnection.setState(({ slowCalls }) => ({ slowCalls: slowCalls + step }));
  let isSlow = false;
  const timer = setTimeout(() => {
    isSlow = true;
    count(1);
  }, SLOW_AFTER_MS);
  return () => (isSlow ? count(-1) : clearTimeout(timer));
}
