import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { SavedPerson } from '../../api/generated';
import { useSavedPeople } from '../../api/savedPeople';
import { EmptyState } from '../../components/EmptyState';
import { NoMatches } from '../../components/NoMatches';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import type { TabScreenProps } from '../../constants/routes';
import { useNoteQueueState } from '../../hooks/useNoteQueue';
import { useNow } from '../../hooks/useNow';
import { useUnsaveWithUndo } from '../../hooks/useUnsaveWithUndo';
import { strings } from '../../i18n/en';
import { filterByQuery } from '../../utils/search';
import { DetachedDrafts } from './DetachedDrafts';
import { SavedPersonRow } from './SavedPersonRow';

/** Notes are never part of search. */
function getSearchFields({ member }: SavedPerson) {
  return [member.name, member.role, member.company, ...member.interests];
}

export function SavedScreen({ navigation }: TabScreenProps<'Saved'>) {
  const now = useNow();
  // Unsubscribed behind a profile, so that typing a note does not re-render the list.
  const isFocused = useIsFocused();
  const savedPeopleQuery = useSavedPeople(isFocused);
  const { drafts } = useNoteQueueState(isFocused);
  const unsaveWithUndo = useUnsaveWithUndo();
  const [searchText, setSearchText] = useState('');

  const people = savedPeopleQuery.data ?? [];
  const isListEmpty = savedPeopleQuery.data?.length === 0;
  const detachedDrafts = drafts.filter(
    (draft) => !people.some(({ member }) => member.id === draft.memberId),
  );

  return (
    <Screen>
      <TabHeader title={strings.saved.title} />
      <OfflineBanner message={strings.saved.offlineMessage} />
      {!isListEmpty && (
        <SearchField
          placeholder={strings.saved.searchPlaceholder}
          query={searchText}
          onSearch={setSearchText}
        />
      )}
      <QueryList
        key={searchText}
        query={savedPeopleQuery}
        items={filterByQuery(people, searchText, getSearchFields)}
        keyExtractor={({ member }) => member.id}
        isGrouped
        ListHeaderComponent={<DetachedDrafts drafts={detachedDrafts} />}
        renderItem={({ item: person }) => (
          <SavedPersonRow
            person={person}
            draft={drafts.find((draft) => draft.memberId === person.member.id)}
            now={now}
            onUnsave={() => unsaveWithUndo(person.member, person)}
          />
        )}
        empty={
          isListEmpty ? (
            <EmptyState
              icon="bookmark-outline"
              title={strings.saved.emptyTitle}
              message={strings.saved.emptyMessage}
              action={{
                label: strings.saved.findPeople,
                onPress: () => navigation.navigate('People'),
              }}
            />
          ) : (
            <NoMatches message={strings.saved.noMatchesMessage} />
          )
        }
      />
    </Screen>
  );
}
