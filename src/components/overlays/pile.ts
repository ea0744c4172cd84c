import { useEffect, useId } from 'react';
import { create } from 'zustand';

interface Pile {
  /** Puts its component on the pile while that is mounted, and says whether it lies on top. */
  useIsTopmost: () => boolean;
  useIsEmpty: () => boolean;
}

function createPile(): Pile {
  const usePile = create<{ ids: string[] }>(() => ({ ids: [] }));

  return {
    useIsTopmost() {
      const id = useId();
      useEffect(() => {
        usePile.setState(({ ids }) => ({ ids: [...ids, id] }));
        return () => usePile.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
      }, [id]);
      return usePile(({ ids }) => ids.at(-1) === id);
    },
    useIsEmpty: () => usePile(({ ids }) => ids.length === 0),
  };
}

export const Overlays = createPile();
export const ToastOutlets = createPile();
