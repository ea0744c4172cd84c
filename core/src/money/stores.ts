import { groupBy } from '../group-by';
import { matchKey } from '../words';

const NO_STORE = 'Any store';

export interface StoreGroup<Item> {
  /** Shared by every spelling of the store, and empty for items that name none. */
  key: string;
  /** The heading to show: the store as its first item spells it. */
  store: string;
  items: Item[];
}

/** Stores in alphabetical order, and then the items that name none. "Costco" and "costco " are one store. */
export function groupByStore<Item extends { store: string }>(items: readonly Item[]): StoreGroup<Item>[] {
  return [...groupBy(items, ({ store }) => matchKey(store))]
    .map(([key, ofStore]) => ({ key, store: key ? ofStore[0].store.trim() : NO_STORE, items: ofStore }))
    .sort((one, other) => Number(!one.key) - Number(!other.key) || one.key.localeCompare(other.key));
}
