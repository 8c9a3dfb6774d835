import { View } from 'react-native';

import { AccountActions } from '../../components/AccountActions';
import { BackHeader } from '../../components/BackHeader';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionTitle } from '../../components/SectionTitle';
import type { RootStackScreenProps } from '../../constants/routes';
import { strings } from '../../i18n/en';
import { CommunityLinks } from './CommunityLinks';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { PreferenceRow } from './PreferenceRow';

const text = strings.settings;

export function SettingsScreen({ navigation }: RootStackScreenProps<'Settings'>) {
  return (
    <Screen>
      <BackHeader title={text.title} />
      <OfflineBanner message={text.offlineMessage} />
      <ScreenScrollView>
        <View>
          <SectionTitle title={text.privacySection} />
          <RowGroup>
            <PreferenceRow
              preference="hiddenFromLists"
              title={text.hide}
              subtitle={text.hideCaption}
            />
            <ListRow
              title={text.blockedMembers}
              onPress={() => navigation.navigate('BlockedMembers')}
            />
          </RowGroup>
        </View>
        <View>
          <SectionTitle title={text.notificationsSection} />
          <NotificationPermissionNotice />
          <RowGroup>
            <PreferenceRow
              preference="remindersEnabled"
              title={text.reminders}
              subtitle={text.remindersCaption}
            />
            <PreferenceRow preference="newsEnabled" title={text.news} subtitle={text.newsCaption} />
          </RowGroup>
        </View>
        <CommunityLinks />
        <View>
          <SectionTitle title={text.accountSection} />
          <AccountActions />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
