import type { LeaderboardEntry } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { EntryButton } from './EntryButton';
import { useStyles } from './styles';

export function EntryRow({ entry }: { entry: LeaderboardEntry }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <EntryButton entry={entry} style={styles.row}>
      {({ name, isViewer }) => (
        <>
          <AppText
            variant="label"
            color={isViewer ? 'accent' : 'textSecondary'}
            style={styles.rank}
          >
            {entry.rank}
          </AppText>
          {!isLargeText && <Avatar member={entry.member} size={38} />}
          <AppText variant="rowTitle" numberOfLines={2} style={styles.rowText}>
            {name}
          </AppText>
          <AppText variant="section" color={isViewer ? 'accent' : 'text'} style={styles.points}>
            {entry.points}
          </AppText>
        </>
      )}
    </EntryButton>
  );
}
