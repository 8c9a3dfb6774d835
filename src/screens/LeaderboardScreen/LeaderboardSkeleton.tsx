import { View } from 'react-native';

import { RowListSkeleton } from '../../components/RowListSkeleton';
import { Skeleton } from '../../components/Skeleton';
import { podiumSteps } from './Podium';
import { useStyles } from './styles';

export function LeaderboardSkeleton() {
  const styles = useStyles();
  return (
    <>
      <View style={styles.podium}>
        {podiumSteps.map(({ rank, height, avatarSize }) => (
          <View key={rank} style={styles.podiumColumn}>
            <Skeleton width={avatarSize} height={avatarSize} radius={avatarSize} />
            <Skeleton width="70%" />
            <View style={styles.stepSkeleton}>
              <Skeleton height={height} radius={0} />
            </View>
          </View>
        ))}
      </View>
      <RowListSkeleton />
    </>
  );
}
