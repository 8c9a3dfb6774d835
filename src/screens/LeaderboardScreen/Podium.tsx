import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import type { LeaderboardEntry } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { strings } from '../../i18n/en';
import { coverGradients } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import { maxFontScales } from '../../styles/typography';
import { EntryButton } from './EntryButton';
import { useStyles } from './styles';

/** From left to right. Heights differ by more than a line, so a wrapped name keeps the order. */
export const podiumSteps = [
  { rank: 2, height: 90, avatarSize: 56 },
  { rank: 1, height: 114, avatarSize: 72 },
  { rank: 3, height: 66, avatarSize: 56 },
];

export const PODIUM_SIZE = podiumSteps.length;

type Step = (typeof podiumSteps)[number];

export function Podium({ entries }: { entries: LeaderboardEntry[] }) {
  const styles = useStyles();
  return (
    <View style={styles.podium}>
      {podiumSteps.map((step) => {
        const entry = entries[step.rank - 1];
        return entry ? (
          <OccupiedStep key={step.rank} step={step} entry={entry} />
        ) : (
          <VacantStep key={step.rank} step={step} />
        );
      })}
    </View>
  );
}

function OccupiedStep({ step, entry }: { step: Step; entry: LeaderboardEntry }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isFirst = step.rank === 1;
  const [navy, violet] = coverGradients.talk;
  const textColor = isFirst ? 'white' : 'brand';

  return (
    <EntryButton entry={entry} style={styles.podiumColumn}>
      {({ name, isViewer }) => (
        <>
          <Avatar member={entry.member} size={step.avatarSize} />
          <AppText
            variant="label"
            color={isViewer ? 'accent' : 'text'}
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {name}
          </AppText>
          <LinearGradient
            colors={isFirst ? [navy, violet] : [colors.brandTint, colors.brandTint]}
            style={[styles.step, { minHeight: step.height }]}
          >
            <AppText variant="title" color={textColor}>
              {entry.rank}
            </AppText>
            <AppText
              variant="label"
              color={textColor}
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {strings.leaderboard.shortPoints(entry.points)}
            </AppText>
          </LinearGradient>
        </>
      )}
    </EntryButton>
  );
}

function VacantStep({ step }: { step: Step }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.podiumColumn}>
      <View style={[styles.vacantAvatar, { width: step.avatarSize, height: step.avatarSize }]} />
      <View style={[styles.step, styles.vacantStep, { minHeight: step.height }]}>
        <AppText variant="title" color="textSecondary">
          {step.rank}
        </AppText>
      </View>
    </View>
  );
}
