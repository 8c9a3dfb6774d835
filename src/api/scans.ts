import { useMutation, useQueryClient } from '@tanstack/react-query';

import { scanMember } from './generated';
import { invalidateTags } from './cache/invalidateTags';

export function useScanMember() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (qrToken: string) => (await scanMember({ body: { qrToken } })).data,
    onSuccess: ({ outcome }) => {
      void invalidateTags(queryClient, ['saved', 'members', 'attendees', 'suggestions']);
      if (outcome === 'checked_in') void invalidateTags(queryClient, ['me', 'points', 'events']);
    },
  });
}
