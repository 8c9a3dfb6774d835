import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { useStyles } from './styles';
import { useCoverSize } from './useCoverSize';

const CARD_COUNT = 4;

export function EventListSkeleton() {
  const styles = useStyles();
  const coverSize = useCoverSize();
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <View key={index} style={styles.row}>
      <View style={styles.dateHeader}>
        <Skeleton width={96} height={18} />
      </View>
      <Card style={styles.card}>
        <Skeleton width={coverSize} height={coverSize} radius={12} />
        <View style={styles.skeletonLines}>
          <Skeleton width={64} height={20} radius={10} />
          <Skeleton width="90%" height={16} />
          <Skeleton width="60%" />
        </View>
      </Card>
    </View>
  ));
}
