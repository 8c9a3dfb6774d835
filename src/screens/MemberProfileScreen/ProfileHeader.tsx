import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { MemberPreview } from '../../api/members';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useCurrentMember } from '../../context/AuthContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { strings } from '../../i18n/en';
import { formatMemberHeadline } from '../../utils/text';
import { AVATAR_SIZE, useStyles } from './styles';

export function ProfileHeader({ member }: { member: MemberPreview }) {
  const styles = useStyles();
  const headline = formatMemberHeadline(member);
  return (
    <View style={styles.header}>
      <Avatar member={member} size={AVATAR_SIZE} />
      <AppText role="heading" variant="title" align="center" style={styles.name}>
        {member.name}
      </AppText>
      {headline ? (
        <AppText color="textSecondary" align="center" style={styles.headline}>
          {headline}
        </AppText>
      ) : null}
      {member.linkUrl ? <ProfileLink url={member.linkUrl} /> : null}
      {member.interests?.length ? (
        <Interests memberId={member.id} interests={member.interests} />
      ) : null}
    </View>
  );
}

function ProfileLink({ url }: { url: string }) {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const host = new URL(url).hostname.replace(/^www\./, '');

  return (
    <Touchable
      role="link"
      aria-label={strings.memberProfile.openLink(host)}
      onPress={() => openUrl(url)}
      style={styles.link}
    >
      {/* Never truncated: the end of a host names its owner. */}
      <AppText variant="label" color="brand" align="center">
        <Icon name="link" size={15} color="brand" isInline /> {host}
      </AppText>
    </Touchable>
  );
}

function Interests({ memberId, interests }: { memberId: string; interests: string[] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const viewer = useCurrentMember();
  const viewerInterests = viewer.id === memberId ? [] : viewer.interests;

  function searchInterest(query: string) {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'People', params: { query } }));
  }

  return (
    <View style={styles.interests}>
      {interests.map((interest) => {
        const isShared = viewerInterests.some(
          (viewerInterest) => viewerInterest.toLowerCase() === interest.toLowerCase(),
        );
        return (
          <Chip
            key={interest}
            label={interest}
            accessibilityLabel={
              isShared
                ? strings.memberProfile.searchSharedInterest(interest)
                : strings.people.searchInterest(interest)
            }
            tone={isShared ? 'accent' : 'neutral'}
            size="large"
            onPress={() => searchInterest(interest)}
          />
        );
      })}
    </View>
  );
}
