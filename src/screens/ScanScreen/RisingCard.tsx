import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { useStyles } from './styles';

interface RisingCardProps extends PropsWithChildren {
  /** Drawn across the card's top edge, `EMBLEM_SIZE` points wide. */
  emblem: ReactNode;
  title: string;
  subtitle: string;
  announcement: string;
}

export function RisingCard({ emblem, title, subtitle, announcement, children }: RisingCardProps) {
  const styles = useStyles();

  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <Animated.View entering={FadeInDown.duration(220)} style={styles.cardContainer}>
      <View style={styles.card}>
        <ScrollView bounces={false} contentContainerStyle={styles.cardContent}>
          <View style={styles.cardHeading}>
            <AppText role="heading" variant="title" align="center" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText color="textSecondary" align="center" numberOfLines={2}>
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
