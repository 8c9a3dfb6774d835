import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { strings } from '../../i18n/en';

const memberLinks = [
  { route: 'Leaderboard', icon: 'trophy-outline', title: strings.me.leaderboard },
  { route: 'MyQr', icon: 'qr-code-outline', title: strings.me.myQr },
  { route: 'EditProfile', icon: 'create-outline', title: strings.me.editProfile },
  { route: 'Settings', icon: 'settings-outline', title: strings.me.settings },
] as const;

const organizerLink = {
  route: 'OrganizerPanel',
  icon: 'shield-checkmark-outline',
  title: strings.me.organizerPanel,
} as const;

export function MeLinks({ isOrganizer }: { isOrganizer: boolean }) {
  const navigation = useNavigation();
  const links = isOrganizer ? [...memberLinks, organizerLink] : memberLinks;
  return (
    <RowGroup>
      {links.map(({ route, icon, title }) => (
        <ListRow key={route} icon={icon} title={title} onPress={() => navigation.navigate(route)} />
      ))}
    </RowGroup>
  );
}
