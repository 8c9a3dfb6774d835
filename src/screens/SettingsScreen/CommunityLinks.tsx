import { View } from 'react-native';

import { useConfig } from '../../api/config';
import { ContactRow } from '../../components/ContactRow';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { strings } from '../../i18n/en';

export function CommunityLinks() {
  const { data: config } = useConfig();
  if (!config) return null;

  return (
    <View>
      <SectionTitle title={config.communityName} />
      <RowGroup>
        <ContactRow email={config.contactEmail} />
        <LinkRow icon="heart-outline" title={strings.settings.conduct} url={config.conductUrl} />
        <LinkRow
          icon="shield-checkmark-outline"
          title={strings.settings.privacyPolicy}
          url={config.privacyUrl}
        />
      </RowGroup>
    </View>
  );
}
