import { View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { useStyles } from './styles';

export function DescriptionSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.skeleton}>
      <Skeleton width={96} height={18} />
      <Skeleton />
      <Skeleton />
      <Skeleton width="60%" />
    </View>
  );
}

export function EventDetailSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.skeleton}>
      <Skeleton height={128} radius={16} />
      <Skeleton width={72} height={22} radius={11} />
      <Skeleton width="85%" height={26} />
      <Skeleton width="65%" height={46} radius={12} />
      <Skeleton width="65%" height={46} radius={12} />
      <Skeleton height={100} radius={14} />
      <DescriptionSkeleton />
    </View>
  );
}
