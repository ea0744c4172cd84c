import type { EventTabProps } from '../../../../navigation/types';

export const FilesTab: (props: EventTabProps<'Files'>) => null = () => null;
