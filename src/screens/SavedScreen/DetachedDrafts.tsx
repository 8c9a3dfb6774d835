import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { NoteDraft } from '../../api/notes/noteStorage';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { strings } from '../../i18n/en';
import { useStyles } from './styles';

/** Keeps reachable the drafts whose person is no longer in the list. */
export function DetachedDrafts({ drafts }: { drafts: NoteDraft[] }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  if (drafts.length === 0) return null;
  return (
    <View style={styles.detachedDrafts}>
      <RowGroup>
        {drafts.map(({ memberId, text }) => (
          <ListRow
            key={memberId}
            title={strings.saved.detachedNote}
            subtitle={text}
            numberOfLines={isLargeText ? 2 : 1}
            leading={<Icon name="alert-circle" color="warning" />}
            onPress={() => navigation.navigate('MemberProfile', { memberId })}
          />
        ))}
      </RowGroup>
    </View>
  );
}
