import { useWindowDimensions, View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { COLUMN_COUNT, TILE_RADIUS, useStyles } from './styles';

const ROW_COUNT = 5;

export function GridSkeleton() {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.skeletonGrid}>
      {Array.from({ length: ROW_COUNT * COLUMN_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <View style={styles.tile}>
            <Skeleton height={width / COLUMN_COUNT} radius={TILE_RADIUS} />
          </View>
        </View>
      ))}
    </View>
  );
}
