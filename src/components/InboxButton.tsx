import { useNavigation } from '@react-navigation/native';

import { useInbox } from '../api/notifications/notifications';
import { strings } from '../i18n/en';
import { IconButton } from './IconButton';

export function InboxButton() {
  const navigation = useNavigation();
  const { data: items = [] } = useInbox();
  const hasUnread = items.some((item) => !item.isRead);

  return (
    <IconButton
      icon="notifications-outline"
      variant="filled"
      label={hasUnread ? strings.inbox.unreadButton : strings.inbox.title}
      hasBadge={hasUnread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
