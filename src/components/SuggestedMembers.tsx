import { useSuggestions } from '../api/suggestions';
import { strings } from '../i18n/en';
import { SuggestionCarousel } from './SuggestionCarousel';

/** Renders nothing until there are suggestions, so the list below never waits for them. */
export function SuggestedMembers({ eventId }: { eventId: string }) {
  const { data } = useSuggestions(eventId);
  return <SuggestionCarousel title={strings.people.toMeet} suggestions={data?.items ?? []} />;
}
