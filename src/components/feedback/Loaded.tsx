import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { isRefusal, messageOf } from '../../utils/api-error';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

export interface Query<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

type DataOf<Queries extends Query[]> = { [Index in keyof Queries]: NonNullable<Queries[Index]['data']> };

interface LoadedProps<Queries extends Query[]> {
  queries: [...Queries];
  children: (...data: DataOf<Queries>) => ReactNode;
}

export function refetchAll(queries: Query[]): Promise<unknown> {
  return Promise.all(queries.map((query) => query.refetch()));
}

/** The loading and error states of some queries. What has loaded once stays up when a later read fails. */
export function Loaded<Queries extends Query[]>({ queries, children }: LoadedProps<Queries>): ReactNode {
  const gone = queries.find(({ error }) => isRefusal(error) && error.code === 'not_found');
  if (gone) return <EmptyState icon={SearchX} title="This is no longer here" hint={messageOf(gone.error)} />;

  const data = queries.map((query) => query.data);
  if (!data.includes(undefined)) return children(...(data as DataOf<Queries>));

  const failed = queries.find((query) => query.data === undefined && query.error);
  if (!failed) return <Loading />;
  return (
    <EmptyState icon={CloudOff} title="We couldn't load this" hint={messageOf(failed.error)}>
      <Button variant="soft" label="Retry" onPress={() => refetchAll(queries)} />
    </EmptyState>
  );
}
