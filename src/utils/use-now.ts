import { useEffect, useState } from 'react';

const TICK_MS = 30_000;

/** The device's time, kept fresh so that a task turns overdue while its screen is open. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
