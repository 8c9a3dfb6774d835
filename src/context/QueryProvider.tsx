import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { createQueryClient } from '../api/cache/queryClient';
import { createPersistOptions } from '../api/cache/queryPersistence';

/** Delays the first render by one storage read, so that a cached screen shows no skeleton. */
function AfterRestore({ children }: PropsWithChildren) {
  return useIsRestoring() ? null : children;
}

/** Persists the cache of a signed-in member. Remount it when `memberId` changes. */
export function QueryProvider({ memberId, children }: PropsWithChildren<{ memberId?: string }>) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => memberId && createPersistOptions(memberId));

  // A queued mutation would otherwise start later, with the next member's token.
  useEffect(() => () => queryClient.getMutationCache().clear(), [queryClient]);

  if (!persistOptions) {
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  }
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <AfterRestore>{children}</AfterRestore>
    </PersistQueryClientProvider>
  );
}
