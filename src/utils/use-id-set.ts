import { useCallback, useState } from 'react';

export interface IdSet {
  ids: ReadonlySet<string>;
  set: (ids: string[], included: boolean) => void;
  clear: () => void;
}

/** Which rows are selected, or folded. */
export function useIdSet(): IdSet {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const set = useCallback<IdSet['set']>(
    (changed, included) =>
      setIds(
        (before) =>
          new Set(included ? [...before, ...changed] : [...before].filter((id) => !changed.includes(id))),
      ),
    [],
  );
  return { ids, set, clear: () => setIds(new Set()) };
}
