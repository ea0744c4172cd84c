import { formatAmount, joinDetails, type MyItem } from '@bunting/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Checkbox, ListRow } from '../../../components';
import { useBoard } from '../../../contexts/BoardContext';

interface MyItemRowProps {
  item: MyItem;
  onTick: (item: MyItem) => void;
}

export function MyItemRow({ item, onTick }: MyItemRowProps): ReactNode {
  const { currency } = useBoard().org;
  const navigation = useNavigation();
  const estimate = item.estCostCents > 0 && `About ${formatAmount(item.estCostCents, currency)}`;
  return (
    <ListRow
      title={item.name}
      detail={joinDetails(item.quantity, estimate, item.eventTitle)}
      control={<Checkbox label={item.name} checked={item.bought} onChange={() => onTick(item)} />}
      onPress={() => navigation.navigate('Event', { eventId: item.eventId, screen: 'Shopping' })}
    />
  );
}
