import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { UploadFile } from '../services/imagePicker';
import {
  deleteProfilePhoto,
  rotateQrToken,
  updateMe,
  uploadProfilePhoto,
  type Me,
  type UpdateMeData,
} from './generated';
import { getMeOptions, getMeQueryKey } from './generated/@tanstack/react-query.gen';
import { invalidateTags } from './cache/invalidateTags';
import { createUploadOptions } from './multipart';

export type ProfileChanges = UpdateMeData['body'];

/** `storedMember` is shown until the server answers. Without one, no request is made. */
export function useMe(storedMember: Me | null) {
  return useQuery({
    ...getMeOptions(),
    enabled: storedMember !== null,
    initialData: storedMember ?? undefined,
    initialDataUpdatedAt: 0,
  });
}

function useMeMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data: Me }>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    // Each response replaces the whole member, so they must arrive in order.
    scope: { id: 'me' },
    onSuccess: async ({ data: member }) => {
      await queryClient.cancelQueries({ queryKey: getMeQueryKey() });
      queryClient.setQueryData(getMeQueryKey(), member);
      void invalidateTags(queryClient, [
        'attendees',
        'events',
        'members',
        'photos',
        'points',
        'suggestions',
      ]);
    },
  });
}

export function useUpdateMe() {
  return useMeMutation((changes: ProfileChanges) => updateMe({ body: changes }));
}

export function useUploadProfilePhoto() {
  return useMeMutation((file: UploadFile) => uploadProfilePhoto(createUploadOptions({ file })));
}

export function useDeleteProfilePhoto() {
  return useMeMutation(() => deleteProfilePhoto());
}

export function useRotateQrToken() {
  return useMeMutation(() => rotateQrToken());
}
