import { expect, test } from 'vitest';
import { groupByStore } from './stores';

test('spellings of one store share a group, and items without a store come last', () => {
  const items = ['', 'Trader Joe’s', 'Costco', "trader  joe's", 'costco '].map((store) => ({ store }));
  expect(groupByStore(items).map((group) => [group.store, group.items.length])).toEqual([
    ['Costco', 2],
    ['Trader Joe’s', 2],
    ['Any store', 1],
  ]);
});
