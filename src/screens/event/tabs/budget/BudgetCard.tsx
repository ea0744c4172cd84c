import { formatAmount, formatShare, type PlannedEvent } from '@bunting/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Divider, ProgressBar, Row, Stack, Tag, Text } from '../../../../components';
import { useBoard } from '../../../../contexts/BoardContext';
import { space } from '../../../../theme';

interface BudgetCardProps {
  event: PlannedEvent;
  onChangeTotal: () => void;
}

/** The budget as a sum: the total, less what is spent and planned, and what that leaves. */
export function BudgetCard({ event: { budget, progress }, onChangeTotal }: BudgetCardProps): ReactNode {
  const { org, canEdit } = useBoard();
  const isOver = budget.leftCents < 0;
  const lines = [
    { label: 'Total', cents: budget.totalCents },
    {
      label: 'Spent',
      cents: budget.spentCents,
      note: progress.budget !== null && formatShare(progress.budget),
    },
    { label: 'Planned', cents: budget.plannedCents, note: 'still to buy' },
  ];

  return (
    <Card>
      <Stack gap="sm">
        {lines.map(({ label, cents, note }) => (
          <Row key={label} accessible spread wrap>
            <Row>
              <Text>{label}</Text>
              {note ? <Text variant="detail">{note}</Text> : null}
            </Row>
            <Text variant="row">{formatAmount(cents, org.currency)}</Text>
          </Row>
        ))}
      </Stack>
      <Divider />
      <Row accessible spread wrap>
        <Row>
          <Text variant="section">Left</Text>
          {isOver && <Tag tone="danger" label="Over budget" />}
        </Row>
        <Text variant="heading" color={isOver ? 'dangerInk' : 'ink'}>
          {formatAmount(budget.leftCents, org.currency)}
        </Text>
      </Row>
      {progress.budget !== null && (
        <ProgressBar share={progress.budget} tone={isOver ? 'danger' : 'caution'} />
      )}
      {canEdit && (
        <Button
          variant="link"
          label={budget.totalCents === 0 ? 'Set a budget' : 'Change the total'}
          onPress={onChangeTotal}
          style={styles.change}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  change: { marginVertical: -space.sm },
});
