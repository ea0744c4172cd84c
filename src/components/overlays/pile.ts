import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Gives a hook that puts its component on a pile while it is mounted, and says whether it lies on top. */
export function createPile(): () => boolean {
  const usePile = create<{ ids: string[] }>(() => ({ ids: [] }));

  return function useIsTopmost() {
    const id = useId();
    useEffect(() => {
      usePile.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => usePile.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    }, [id]);
    return usePile(({ ids }) => ids.at(-1) === id);
  };
}
