import { type MutationKey, useMutation, useQueryClient } from '@tanstack/react-query';

import { strings } from '../i18n/en';
import { getErrorMessage } from './errors';
import { updateCachedEvent } from './events';
import {
  cancelRegistration,
  createAvailabilityAlert,
  deleteAvailabilityAlert,
  type EventSummary,
  registerForEvent,
} from './generated';
import { invalidateTags } from './cache/invalidateTags';

export const REGISTER_MUTATION_KEY = ['registerForEvent'];
export const AVAILABILITY_ALERT_MUTATION_KEY = ['createAvailabilityAlert'];

interface EventMutationOptions<Result> {
  mutationKey?: MutationKey;
  sendRequest: (options: { path: { event_id: string } }) => Promise<{ data: Result }>;
  getChanges: (result: Result) => Partial<EventSummary>;
}

/** Returns a mutation whose variable is an event id. */
function useEventMutation<Result>({
  mutationKey,
  sendRequest,
  getChanges,
}: EventMutationOptions<Result>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey,
    mutationFn: async (eventId: string) =>
      (await sendRequest({ path: { event_id: eventId } })).data,
    onSuccess: (result, eventId) => updateCachedEvent(queryClient, eventId, getChanges(result)),
    // A refusal also means that the cached event is out of date: it is full, closed or cancelled.
    onSettled: () =>
      void invalidateTags(queryClient, ['events', 'attendees', 'members', 'suggestions']),
  });
}

export function useRegisterForEvent() {
  return useEventMutation({
    mutationKey: REGISTER_MUTATION_KEY,
    sendRequest: registerForEvent<true>,
    getChanges: ({ state }) => ({ registrationState: state }),
  });
}

export function useCancelRegistration() {
  return useEventMutation({
    sendRequest: cancelRegistration<true>,
    getChanges: ({ state }) => ({ registrationState: state }),
  });
}

export function useCreateAvailabilityAlert() {
  return useEventMutation({
    mutationKey: AVAILABILITY_ALERT_MUTATION_KEY,
    sendRequest: createAvailabilityAlert<true>,
    getChanges: () => ({ hasAvailabilityAlert: true }),
  });
}

export function useDeleteAvailabilityAlert() {
  return useEventMutation({
    sendRequest: deleteAvailabilityAlert<true>,
    getChanges: () => ({ hasAvailabilityAlert: false }),
  });
}

export function getRegistrationErrorMessage(error: unknown): string {
  return getErrorMessage(error, strings.registration.errors);
}
