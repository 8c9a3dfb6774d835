import { View } from 'react-native';

import type { BadgeProgress } from '../api/generated';
import { createThemedStyles } from '../styles/theme';
import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';

const badgeIcons: Record<BadgeProgress['code'], IconName> = {
  first_check_in: 'flag',
  regular: 'repeat',
  fixture: 'star',
  photographer: 'camera',
};

export function BadgeEmblem({ badge, size = 54 }: { badge: BadgeProgress; size?: number }) {
  const styles = useStyles();
  const shape = { width: size, height: size, borderRadius: size / 3 };
  const iconProps = { name: badgeIcons[badge.code], size: size * 0.46 };

  if (badge.earnedAt === null) {
    return (
      <View style={[styles.emblem, styles.locked, shape]}>
        <Icon {...iconProps} color="textSecondary" />
      </View>
    );
  }
  return (
    <BrandGradient style={[styles.emblem, shape]}>
      <Icon {...iconProps} color="white" />
    </BrandGradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  emblem: { alignItems: 'center', justifyContent: 'center' },
  locked: { backgroundColor: colors.fill },
}));
