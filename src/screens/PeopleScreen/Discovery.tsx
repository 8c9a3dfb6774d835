import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { MemberSummary } from '../../api/generated';
import { useMemberDiscovery } from '../../api/members';
import { useNextEventSuggestions } from '../../api/suggestions';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { MemberRow } from '../../components/MemberRow';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionTitle } from '../../components/SectionTitle';
import { SuggestionCarousel } from '../../components/SuggestionCarousel';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/en';
import { DiscoverySkeleton } from './DiscoverySkeleton';
import { formatSuggestionsTitle } from './formatSuggestionsTitle';
import { useStyles } from './styles';

interface DiscoveryProps {
  onSearch: (interest: string) => void;
}

/** What the People tab shows before a search. */
export function Discovery({ onSearch }: DiscoveryProps) {
  const now = useNow();
  const discoveryQuery = useMemberDiscovery();
  const suggestionsQuery = useNextEventSuggestions();
  const suggestions = suggestionsQuery.data;
  const refetchAll = () => Promise.all([discoveryQuery.refetch(), suggestionsQuery.refetch()]);

  return (
    <QueryView query={discoveryQuery} skeleton={<DiscoverySkeleton />}>
      {({ popularInterests, newMembers }) => (
        <ScreenScrollView onRefresh={refetchAll}>
          {suggestions?.event && (
            <SuggestionCarousel
              title={formatSuggestionsTitle(suggestions.event, now)}
              suggestions={suggestions.items}
            />
          )}
          {popularInterests.length > 0 && (
            <PopularInterests interests={popularInterests} onSearch={onSearch} />
          )}
          <NewMembers members={newMembers} />
        </ScreenScrollView>
      )}
    </QueryView>
  );
}

function PopularInterests({ interests, onSearch }: DiscoveryProps & { interests: string[] }) {
  const styles = useStyles();
  return (
    <View>
      <SectionTitle title={strings.people.popularInterests} />
      <View style={styles.chips}>
        {interests.map((interest) => (
          <Chip
            key={interest}
            label={interest}
            accessibilityLabel={strings.people.searchInterest(interest)}
            size="large"
            onPress={() => onSearch(interest)}
          />
        ))}
      </View>
    </View>
  );
}

function NewMembers({ members }: { members: MemberSummary[] }) {
  const navigation = useNavigation();
  if (members.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={strings.people.emptyTitle}
        message={strings.people.emptyMessage}
        action={{
          label: strings.common.browseEvents,
          onPress: () => navigation.navigate('Tabs', { screen: 'Events' }),
        }}
      />
    );
  }
  return (
    <View>
      <SectionTitle title={strings.people.newMembers} />
      <RowGroup>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            onPress={() => navigation.navigate('MemberProfile', { memberId: member.id })}
          />
        ))}
      </RowGroup>
    </View>
  );
}
