import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { strings } from '../../i18n/en';
import { Button } from '../Button';
import { useStyles } from './styles';

export function SaveBar({ isSaving, onSave }: { isSaving: boolean; onSave: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.saveBar}>
      <Button
        label={strings.common.save}
        isLoading={isSaving}
        onPress={onSave}
        style={{ marginBottom: insets.bottom }}
      />
    </View>
  );
}
