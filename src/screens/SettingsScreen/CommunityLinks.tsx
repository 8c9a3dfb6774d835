import { View } from 'react-native';

import { useConfig } from '../../api/config';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { strings } from '../../i18n/en';

export function CommunityLinks() {
  const openUrl = useOpenUrl();
  const { data: config } = useConfig();
  if (!config) return null;

  const externalIcon = <Icon name="open-outline" size={18} color="textSecondary" />;

  return (
    <View>
      <SectionTitle title={config.communityName} />
      <RowGroup>
        <ListRow
          icon="mail-outline"
          title={strings.settings.contact}
          subtitle={config.contactEmail}
          trailing={externalIcon}
          onPress={() => openUrl(`mailto:${config.contactEmail}`)}
        />
        <ListRow
          icon="heart-outline"
          title={strings.settings.conduct}
          trailing={externalIcon}
          onPress={() => openUrl(config.conductUrl)}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={strings.settings.privacyPolicy}
          trailing={externalIcon}
          onPress={() => openUrl(config.privacyUrl)}
        />
      </RowGroup>
    </View>
  );
}
