import { useAnnouncement } from '../hooks/useAnnouncement';
import { strings } from '../i18n/en';
import { EmptyState } from './EmptyState';

/** Announces itself, because a screen reader's focus stays in the search field. */
export function NoMatches({ message }: { message: string }) {
  useAnnouncement(strings.common.noMatches);
  return <EmptyState icon="search-outline" title={strings.common.noMatches} message={message} />;
}
