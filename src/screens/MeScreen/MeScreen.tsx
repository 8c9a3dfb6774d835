import { View } from 'react-native';

import { useRefreshProgress, useMyProgress } from '../../api/points';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionTitle } from '../../components/SectionTitle';
import { TabHeader } from '../../components/TabHeader';
import { useCurrentMember } from '../../context/AuthContext';
import { strings } from '../../i18n/en';
import { BadgeSection } from './BadgeSection';
import { HeroCard } from './HeroCard';
import { MeLinks } from './MeLinks';

export function MeScreen() {
  const member = useCurrentMember();
  const progressQuery = useMyProgress();
  const refreshProgress = useRefreshProgress();

  return (
    <Screen>
      <TabHeader title={strings.me.title} />
      <OfflineBanner />
      <ScreenScrollView onRefresh={refreshProgress}>
        <HeroCard member={member} progress={progressQuery.data} />
        <View>
          <SectionTitle title={strings.me.badges} />
          <BadgeSection progressQuery={progressQuery} />
        </View>
        <MeLinks isOrganizer={member.isOrganizer} />
      </ScreenScrollView>
    </Screen>
  );
}
