import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { MemberSummary } from '../../api/generated';
import { useMemberSearch, type SearchGroup } from '../../api/memberSearch';
import { Button } from '../../components/Button';
import { GroupedRow } from '../../components/GroupedRow';
import { MemberRow } from '../../components/MemberRow';
import { NoMatches } from '../../components/NoMatches';
import { QueryList } from '../../components/QueryList';
import { SectionTitle } from '../../components/SectionTitle';
import { strings } from '../../i18n/en';
import { useStyles } from './styles';

type ResultRow = { key: string; group: SearchGroup } & (
  { type: 'title' } | { type: 'member'; member: MemberSummary; index: number } | { type: 'footer' }
);

/** Flattens a group, so that one virtualized list holds all three. */
function buildRows(group: SearchGroup): ResultRow[] {
  if (group.members.length === 0) return [];
  return [
    { type: 'title', key: `${group.name}/title`, group },
    ...group.members.map((member, index): ResultRow => ({
      type: 'member',
      key: `${group.name}/${member.id}`,
      group,
      member,
      index,
    })),
    { type: 'footer', key: `${group.name}/footer`, group },
  ];
}

export function SearchResults({ searchText }: { searchText: string }) {
  const navigation = useNavigation();
  const { query, groups } = useMemberSearch(searchText);

  function renderRow({ item: row }: { item: ResultRow }) {
    const { group } = row;
    if (row.type === 'title') return <SectionTitle title={strings.people.groups[group.name]} />;
    if (row.type === 'footer') return <GroupFooter group={group} />;
    return (
      <GroupedRow index={row.index} count={group.members.length}>
        <MemberRow
          member={row.member}
          onPress={() => navigation.navigate('MemberProfile', { memberId: row.member.id })}
        />
      </GroupedRow>
    );
  }

  return (
    <QueryList
      // A new search starts at the top.
      key={searchText}
      query={query}
      items={groups.flatMap(buildRows)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      empty={<NoMatches message={strings.people.noMatchesMessage} />}
    />
  );
}

function GroupFooter({ group }: { group: SearchGroup }) {
  const styles = useStyles();
  const groupTitle = strings.people.groups[group.name];
  return (
    <View style={styles.groupFooter}>
      {group.hasMore && (
        <Button
          label={group.hasLoadFailed ? strings.common.loadMoreFailed : strings.people.showMore}
          accessibilityLabel={
            group.hasLoadFailed ? undefined : strings.people.showMoreOf(groupTitle)
          }
          variant="ghost"
          isCompact
          isLoading={group.isLoadingMore}
          onPress={group.loadMore}
        />
      )}
    </View>
  );
}
