import { useQuery } from '@tanstack/react-query';

import {
  getNextEventSuggestionsOptions,
  listSuggestionsOptions,
} from './generated/@tanstack/react-query.gen';

export function useSuggestions(eventId: string) {
  return useQuery(listSuggestionsOptions({ path: { event_id: eventId } }));
}

export function useNextEventSuggestions() {
  return useQuery(getNextEventSuggestionsOptions());
}
