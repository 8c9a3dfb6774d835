import { type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from './styles';

const ENTER_DURATION_MS = 220;

interface ResultCardProps extends PropsWithChildren {
  /** Drawn across the card's top edge, `EMBLEM_SIZE` points wide. */
  emblem: ReactNode;
  title: string;
  subtitle: string;
  /** Line limit of the title and of the subtitle. */
  numberOfLines?: number;
  announcement: string;
}

export function ResultCard({
  emblem,
  title,
  subtitle,
  numberOfLines,
  announcement,
  children,
}: ResultCardProps) {
  const styles = useStyles();
  useAnnouncement(announcement);

  return (
    <Animated.View entering={FadeInDown.duration(ENTER_DURATION_MS)} style={styles.cardContainer}>
      <View style={styles.card}>
        <ScrollView bounces={false} contentContainerStyle={styles.cardContent}>
          <View style={styles.cardHeading}>
            <AppText role="heading" variant="title" align="center" numberOfLines={numberOfLines}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText color="textSecondary" align="center" numberOfLines={numberOfLines}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {children}
        </ScrollView>
      </View>
      <View style={styles.emblem}>{emblem}</View>
    </Animated.View>
  );
}
