import { canChangeShoppingItem, formatAmount, joinDetails, type ShoppingItem } from '@bunting/core';
import type { ReactNode } from 'react';
import { Avatar, Checkbox, ListRow } from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import { firstName } from '../../../../utils/first-name';

interface ItemRowProps {
  item: ShoppingItem;
  buyerName: string | undefined;
  onOpen: () => void;
  onTick: (bought: boolean) => void;
}

export function ItemRow({ item, buyerName, onOpen, onTick }: ItemRowProps): ReactNode {
  const { org, me } = useBoard();
  const { name, quantity, estCostCents, actualCostCents, bought } = item;
  const mayBuy = canChangeShoppingItem(me, item, { bought: true });
  return (
    <ListRow
      title={name}
      detail={joinDetails(
        quantity,
        estCostCents > 0 && `Est.\u00a0${formatAmount(estCostCents, org.currency)}`,
        actualCostCents !== null && `Paid\u00a0${formatAmount(actualCostCents, org.currency)}`,
        buyerName && firstName(buyerName),
      )}
      done={bought}
      onPress={mayBuy ? onOpen : undefined}
      control={<Checkbox label={name} checked={bought} onChange={mayBuy ? onTick : undefined} />}
      trailing={<Avatar name={buyerName} />}
    />
  );
}
