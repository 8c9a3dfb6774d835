import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useCountUp } from '../../hooks/useCountUp';
import { strings } from '../../i18n/en';
import { useStyles } from './styles';

export function AwardedPoints({ points }: { points: number }) {
  const styles = useStyles();
  const displayedPoints = useCountUp(points);

  return (
    <View accessible role="img" aria-label={strings.scan.pointsLabel(points)}>
      <AppText variant="title" color="accent" align="right" style={styles.points}>
        {strings.scan.points(displayedPoints)}
      </AppText>
    </View>
  );
}
