import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LeaderboardEntry } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { useCurrentMember } from '../../context/AuthContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { strings } from '../../i18n/en';
import { EntryRow } from './EntryRow';
import { useStyles } from './styles';

export function ViewerBar({ entry }: { entry: LeaderboardEntry | null }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const member = useCurrentMember();
  return (
    <View style={[styles.viewerBar, { paddingBottom: insets.bottom }]}>
      {entry ? (
        <EntryRow entry={entry} />
      ) : (
        <ListRow
          leading={!isLargeText && <Avatar member={member} size={38} />}
          title={strings.leaderboard.unranked}
          subtitle={isLargeText ? null : strings.leaderboard.unrankedMessage}
        />
      )}
    </View>
  );
}
