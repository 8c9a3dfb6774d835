import { View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { AVATAR_SIZE, useStyles } from './styles';

export function ProfileSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.skeleton}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={AVATAR_SIZE / 2} />
      <Skeleton width={140} height={22} />
      <Skeleton width={220} />
      <Skeleton width={240} height={35} radius={18} />
      <Skeleton height={50} radius={12} />
      <Skeleton height={150} radius={14} />
    </View>
  );
}
