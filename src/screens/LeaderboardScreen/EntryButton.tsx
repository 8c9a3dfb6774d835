import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { LeaderboardEntry } from '../../api/generated';
import { Touchable } from '../../components/Touchable';
import { useCurrentMember } from '../../context/AuthContext';
import { strings } from '../../i18n/en';

interface EntryButtonProps {
  entry: LeaderboardEntry;
  style: StyleProp<ViewStyle>;
  children: (display: { name: string; isViewer: boolean }) => ReactNode;
}

/** Opens the entry's profile. The viewer's own entry is named "You" and is not pressable. */
export function EntryButton({ entry, style, children }: EntryButtonProps) {
  const navigation = useNavigation();
  const isViewer = useCurrentMember().id === entry.member.id;
  const name = isViewer ? strings.common.you : entry.member.name;
  const label = strings.leaderboard.entryLabel(entry.rank, name, entry.points);
  const content = children({ name, isViewer });

  if (isViewer) {
    return (
      <View accessible role="group" aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('MemberProfile', { memberId: entry.member.id })}
      style={style}
    >
      {content}
    </Touchable>
  );
}
