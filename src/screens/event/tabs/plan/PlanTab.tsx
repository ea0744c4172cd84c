import type { EventTabProps } from '../../../../navigation/types';

export const PlanTab: (props: EventTabProps<'Plan'>) => null = () => null;
