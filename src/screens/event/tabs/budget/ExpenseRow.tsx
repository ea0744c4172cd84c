import { formatAmount, formatDayFrom, joinDetails, type EventFile, type Expense } from '@bunting/core';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { ListRow, Text, useIsCramped } from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import { Thumbnail, Tile } from '../../uploads/Thumbnail';

interface ExpenseRowProps {
  expense: Expense;
  payerName: string | undefined;
  receipt: EventFile | undefined;
  onOpen: (() => void) | undefined;
}

export function ExpenseRow({ expense, payerName, receipt, onOpen }: ExpenseRowProps): ReactNode {
  const { today, currency } = useBoard().org;
  const isCramped = useIsCramped();
  const amount = <Text variant="row">{formatAmount(expense.amountCents, currency)}</Text>;
  return (
    <ListRow
      leading={receipt ? <Thumbnail file={receipt} /> : <Tile icon={ReceiptText} empty />}
      title={expense.description}
      detail={joinDetails(payerName, formatDayFrom(today, expense.spentOn), !receipt && 'no receipt')}
      {...(isCramped ? { tags: amount } : { trailing: amount })}
      onPress={onOpen}
    />
  );
}
