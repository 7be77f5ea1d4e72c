import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { createContext, use, type ReactNode } from 'react';

import { ApiError, getErrorMessage } from '@/api/errors';
import { EmptyState, SkeletonRows } from '@/components/ui/placeholders';

/** The loading state that matches the surrounding screen's layout. */
export const SkeletonContext = createContext<ReactNode>(<SkeletonRows />);

type QueryStatus = Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & {
  refetch(): unknown;
};

interface QueryPlaceholderProps {
  query: QueryStatus;
  skeleton?: ReactNode;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryPlaceholder({ query, skeleton }: QueryPlaceholderProps) {
  const screenSkeleton = use(SkeletonContext);
  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        title="Not saved on this phone"
        description="It will load when you’re back online."
      />
    );
  }
  if (query.error instanceof ApiError && query.error.status === 404)
    return <EmptyState icon={SearchX} title="Not available" description={query.error.message} />;
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon={TriangleAlert}
        title="Couldn’t load this"
        description={getErrorMessage(query.error)}
        action={{ label: 'Retry', onPress: () => query.refetch() }}
      />
    );
  }
  return skeleton ?? screenSkeleton;
}

interface QueryContentProps<Data> {
  query: QueryStatus & { data: Data | undefined };
  children(data: Data): ReactNode;
}

/** Cached data wins over an error. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  return query.data === undefined ? <QueryPlaceholder query={query} /> : children(query.data);
}
