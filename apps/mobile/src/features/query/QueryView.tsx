import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { errorMessage } from '../../api/errors';
import { useOnline } from '../../api/online';
import { EmptyState, ErrorState, Skeleton } from '../../ui';

type Props<Data> = {
  query: Pick<UseQueryResult<Data>, 'error' | 'isFetching'> & {
    data: Data | undefined;
    refetch: () => Promise<unknown>;
  };
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
};

/** Shows a query's data whenever there is any, however old, and otherwise says why there is none. */
export function QueryView<Data>({
  query,
  children,
  skeleton = <Skeleton count={3} />,
  isEmpty,
  empty,
}: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (query.data !== undefined) return isEmpty?.(query.data) ? empty : children(query.data);
  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return <ErrorState message={errorMessage(query.error)} onRetry={() => void query.refetch()} />;
  }
  return skeleton;
}
