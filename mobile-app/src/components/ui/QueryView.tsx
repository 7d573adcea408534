import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isGone } from '@/services/api-error';

import { Notice } from './Notice';
import { ErrorState, Skeleton } from './States';

/** The part of a react-query result that the loading and error states need. */
export type Loadable<Data> = { data: Data | undefined; error: unknown; refetch: () => unknown };

type QueryViewProps<Data> = {
  query: Loadable<Data>;
  skeletonRows?: number;
  children: (data: Data) => ReactNode;
};

/** A skeleton, an error with retry, or the data. Data that could not be refreshed stays, and says so. */
export function QueryView<Data>({ query, skeletonRows, children }: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = query;
  if (data === undefined || isGone(error)) {
    return error ? <ErrorState error={error} onRetry={() => refetch()} /> : <Skeleton rows={skeletonRows} />;
  }
  return (
    <>
      <Notice tone="warning" message={error ? t('common.notRefreshed') : null} />
      {children(data)}
    </>
  );
}
