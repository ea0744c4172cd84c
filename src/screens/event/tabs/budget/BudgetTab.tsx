import type { EventTabProps } from '../../../../navigation/types';

export const BudgetTab: (props: EventTabProps<'Budget'>) => null = () => null;
