import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { tones } from '../../styles/colors';
import { useTheme, type Tone } from '../../styles/theme';
import { RisingCard } from './RisingCard';
import { useStyles } from './styles';

interface ProblemCardProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** `children` are the card's buttons. */
export function ProblemCard({ icon, tone, title, message, children }: ProblemCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <RisingCard
      title={title}
      subtitle={message}
      announcement={title}
      emblem={
        <View style={[styles.problemIcon, { backgroundColor: colors[background] }]}>
          <Icon name={icon} size={36} color={foreground} />
        </View>
      }
    >
      <View style={styles.actions}>{children}</View>
    </RisingCard>
  );
}
