import type { EventTabProps } from '../../../../navigation/types';

export const ShoppingTab: (props: EventTabProps<'Shopping'>) => null = () => null;
