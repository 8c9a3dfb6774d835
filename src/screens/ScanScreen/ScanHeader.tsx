import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { TabHeader } from '../../components/TabHeader';
import { strings } from '../../i18n/en';
import { useStyles } from './styles';

export function ScanHeader({ isOverCamera = false }: { isOverCamera?: boolean }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <TabHeader
      title={strings.scan.title}
      color={isOverCamera ? 'white' : 'text'}
      action={
        <Button
          label={strings.scan.myQr}
          icon="qr-code"
          variant={isOverCamera ? 'overlay' : 'secondary'}
          isCompact
          style={styles.pill}
          onPress={() => navigation.navigate('MyQr')}
        />
      }
    />
  );
}
