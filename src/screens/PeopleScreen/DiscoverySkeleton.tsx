import { View } from 'react-native';

import { RowListSkeleton } from '../../components/RowListSkeleton';
import { Skeleton } from '../../components/Skeleton';
import { useStyles } from './styles';

const CHIP_WIDTHS = [76, 64, 58, 104, 68, 92, 88];

export function DiscoverySkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.skeleton}>
      <Skeleton width={140} height={18} />
      <View style={[styles.chips, styles.skeletonChips]}>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={35} radius={18} />
        ))}
      </View>
      <Skeleton width={120} height={18} />
      <RowListSkeleton />
    </View>
  );
}
