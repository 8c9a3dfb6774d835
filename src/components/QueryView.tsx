import type { ReactNode } from 'react';

import { QueryPlaceholder, type QueryStatus } from './QueryPlaceholder';

export interface QueryState<Data> extends QueryStatus {
  data: Data | undefined;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Rendered inside the screen margins. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders cached data whenever there is any, even after a failed refetch. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return children(query.data);
}
