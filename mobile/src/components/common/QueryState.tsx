import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, SkeletonCards } from '@/components/ui';
import { isNoAccess, isRefusal, messageOf } from '@/services/api/errors';

import { NoAccess } from './NoAccess';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  /** Set inside a `Screen`, which has a gutter already. */
  inline?: boolean;
}

/** Shows a query's data, also while offline, but never once the server has refused it. */
export const QueryState = <Data,>({ query, children, skeleton, inline }: QueryStateProps<Data>) => {
  const { data, error } = query;
  if (isNoAccess(error)) return <NoAccess />;
  if (isRefusal(error)) {
    return (
      <EmptyState
        icon="help-circle-outline"
        tone="neutral"
        title="Not available"
        message={error.message}
      />
    );
  }
  if (data !== undefined) return children(data);
  if (error) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="Could not load"
        message={messageOf(error)}
      >
        <Button title="Retry" variant="outline" busy={query.isFetching} onPress={query.refetch} />
      </EmptyState>
    );
  }
  return (
    skeleton ?? (
      <View className={inline ? 'p-0' : 'p-4'}>
        <SkeletonCards />
      </View>
    )
  );
};
