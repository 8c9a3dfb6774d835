import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { EventPhoto } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Touchable } from '../../components/Touchable';
import { useCurrentMember } from '../../context/AuthContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/en';
import { formatRecentDate } from '../../utils/dates';
import { styles } from './styles';

export function UploaderCredit({ photo: { uploader, createdAt } }: { photo: EventPhoto }) {
  const navigation = useNavigation();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const isOwnPhoto = useCurrentMember().id === uploader.id;

  return (
    <Touchable
      disabled={isOwnPhoto}
      onPress={() => navigation.navigate('MemberProfile', { memberId: uploader.id })}
      style={styles.credit}
    >
      {!isLargeText && <Avatar member={uploader} size={44} />}
      <View style={styles.creditText}>
        <AppText variant="rowTitle" color="white" numberOfLines={isLargeText ? 2 : 1}>
          {isOwnPhoto ? strings.common.you : uploader.name}
        </AppText>
        <AppText variant="secondary" style={styles.creditDate}>
          {formatRecentDate(createdAt, now)}
        </AppText>
      </View>
    </Touchable>
  );
}
