import type { EventTabProps } from '../../../../navigation/types';

export const VolunteersTab: (props: EventTabProps<'Volunteers'>) => null = () => null;
