import { useMutation, useQueryClient } from '@tanstack/react-query';

import { createReport, type ReportRequest } from './generated';
import { invalidateTags } from './cache/invalidateTags';

export function useCreateReport() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (report: ReportRequest) => createReport({ body: report }),
    onSuccess: () => void invalidateTags(queryClient, ['organizer']),
  });
}
