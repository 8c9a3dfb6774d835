import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { usePermission } from '../../hooks/usePermission';
import { strings } from '../../i18n/en';
import { useStyles } from './styles';

export function NotificationPermissionNotice() {
  const styles = useStyles();
  const { links, localNotifications } = useServices();
  const permission = usePermission(localNotifications);
  if (permission.status === null || permission.status === 'granted') return null;

  // Once denied, the permission can be granted only in the system settings.
  const enableNotifications =
    permission.status === 'denied' ? links.openSystemSettings : permission.request;

  return (
    <View style={styles.permissionNotice}>
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        title={strings.settings.permissionOff}
        trailing={
          <Button label={strings.settings.turnOn} isCompact onPress={enableNotifications} />
        }
      />
    </View>
  );
}
