import { formatAmount, groupByStore, shareOf, type ShoppingItem, type StoreGroup } from '@bunting/core';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState, type ReactNode } from 'react';
import {
  attempt,
  confirm,
  EmptyState,
  FloatingAction,
  List,
  Loaded,
  ProgressBar,
  SectionHeading,
  Text,
} from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import type { EventTabProps } from '../../../../navigation/types';
import { useMembers, usePeople } from '../../../../services/members.service';
import { useShoppingChanges, useShoppingItems } from '../../../../services/shopping.service';
import { useMyUploads } from '../../../../stores/uploads.store';
import { WaitingUploads } from '../../uploads/WaitingUploads';
import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';
import { PurchaseSheet } from './PurchaseSheet';

const BAR_WIDTH = 32;

type OpenSheet = { kind: 'details'; item?: ShoppingItem } | { kind: 'purchase'; item: ShoppingItem };

interface StoreHeadingProps {
  group: StoreGroup<ShoppingItem>;
}

function StoreHeading({ group: { store, items } }: StoreHeadingProps): ReactNode {
  const bought = items.filter((item) => item.bought).length;
  return (
    <SectionHeading title={store}>
      <Text variant="detail">{`${bought} of ${items.length}`}</Text>
      <ProgressBar share={shareOf(bought, items.length)} tone="info" width={BAR_WIDTH} />
    </SectionHeading>
  );
}

export function ShoppingTab({ event }: EventTabProps<'Shopping'>): ReactNode {
  const { org, canEdit } = useBoard();
  const queries = [useShoppingItems(event.id), useMembers()] as const;
  const people = usePeople();
  const { update } = useShoppingChanges(event.id);
  const receipts = useMyUploads(event.id).filter(
    ({ receiptFor }) => receiptFor && 'shoppingItemId' in receiptFor,
  );
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);

  async function untick({ id, name, actualCostCents }: ShoppingItem): Promise<void> {
    const cost = formatAmount(actualCostCents ?? 0, org.currency);
    const isSure = await confirm({
      title: 'Mark as not bought?',
      message: `The ${cost} expense for "${name}" will leave the budget. Any receipt stays in Files.`,
      confirmLabel: 'Mark as not bought',
      destroys: true,
    });
    if (isSure) await update({ id, changes: { bought: false } });
  }

  function renderItem(item: ShoppingItem): ReactNode {
    return (
      <ItemRow
        item={item}
        buyerName={people.find(item.buyerId)?.name}
        onOpen={() => setSheet({ kind: canEdit ? 'details' : 'purchase', item })}
        onTick={(bought) => (bought ? setSheet({ kind: 'purchase', item }) : attempt(() => untick(item)))}
      />
    );
  }

  return (
    <Loaded queries={[...queries]}>
      {(items) => (
        <>
          <List
            items={groupByStore(items).flatMap((group) => [group, ...group.items])}
            keyOf={(row) => ('id' in row ? row.id : `store:${row.key}`)}
            kindOf={(row) => ('id' in row ? 'item' : 'store')}
            renderItem={(row) => ('id' in row ? renderItem(row) : <StoreHeading group={row} />)}
            refreshes={[...queries]}
            header={<WaitingUploads uploads={receipts} />}
            empty={
              <EmptyState
                icon={ShoppingCart}
                title="Nothing to buy yet"
                hint={
                  canEdit
                    ? 'Add what this event needs, where to get it and who is buying.'
                    : 'Items show here, store by store, once an editor adds them.'
                }
              />
            }
          />
          {canEdit && <FloatingAction label="New item" onPress={() => setSheet({ kind: 'details' })} />}
          {sheet?.kind === 'details' && <ItemSheet eventId={event.id} item={sheet.item} onClose={close} />}
          {sheet?.kind === 'purchase' && <PurchaseSheet item={sheet.item} onClose={close} />}
        </>
      )}
    </Loaded>
  );
}
