import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type PropsWithChildren } from 'react';

import { createQueryClient } from '../api/queryClient';
import type { SessionState } from './useSession';

/** Holds the first render back for one storage read, so that a cached screen shows no skeleton. */
function AfterRestore({ children }: PropsWithChildren) {
  return useIsRestoring() ? null : children;
}

export function QueryProvider({
  persistence,
  children,
}: PropsWithChildren<Pick<SessionState, 'persistence'>>) {
  const [queryClient] = useState(createQueryClient);

  if (!persistence)
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistence.options}>
      <AfterRestore>{children}</AfterRestore>
    </PersistQueryClientProvider>
  );
}
