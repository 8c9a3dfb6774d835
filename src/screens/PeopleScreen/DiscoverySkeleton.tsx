import { View } from 'react-native';

import { RowListSkeleton } from '../../components/RowListSkeleton';
import { Skeleton } from '../../components/Skeleton';
import { useTheme } from '../../styles/theme';
import { useStyles } from './styles';

const CHIP_WIDTHS = [76, 64, 58, 104, 68, 92, 88];

export function DiscoverySkeleton() {
  const styles = useStyles();
  const { radii } = useTheme();
  return (
    <View style={styles.skeleton}>
      <Skeleton width={140} height={18} />
      <View style={[styles.chips, styles.skeletonChips]}>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={35} radius={radii.pill} />
        ))}
      </View>
      <Skeleton width={120} height={18} />
      <RowListSkeleton />
    </View>
  );
}
