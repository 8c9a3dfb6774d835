import { View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { useTheme } from '../../styles/theme';
import { AVATAR_SIZE, useStyles } from './styles';

export function ProfileSkeleton() {
  const styles = useStyles();
  const { radii, sizes } = useTheme();
  return (
    <View style={styles.skeleton}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={AVATAR_SIZE / 2} />
      <Skeleton width={140} height={22} />
      <Skeleton width={220} />
      <Skeleton width={240} height={35} radius={radii.pill} />
      <Skeleton height={sizes.control} radius={radii.control} />
      <Skeleton height={150} radius={radii.card} />
    </View>
  );
}
