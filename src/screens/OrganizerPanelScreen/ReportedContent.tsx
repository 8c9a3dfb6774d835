import { Image } from 'expo-image';
import { View } from 'react-native';

import type { QueuedReport, ReportedMember, ReportedPhoto } from '../../api/generated';
import { getPhotoSource } from '../../api/photos';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { IconLabel } from '../../components/IconLabel';
import { Notice } from '../../components/Notice';
import { strings } from '../../i18n/en';
import { formatMemberHeadline, joinDetails } from '../../utils/text';
import { useStyles } from './styles';

const MIN_PHOTO_ASPECT_RATIO = 1;
const MAX_PHOTO_ASPECT_RATIO = 2;

const text = strings.organizer.reports;

export function ReportedContent({ report }: { report: QueuedReport }) {
  const { member, photo } = report;

  if (report.targetType === 'member') {
    const profileText = joinDetails(...member.interests, member.linkUrl);
    return (
      <>
        <MemberIdentity member={member} subtitle={formatMemberHeadline(member)} avatarSize={72} />
        {profileText ? <IconLabel icon="pricetags-outline" label={profileText} /> : null}
      </>
    );
  }
  return (
    <>
      {photo ? (
        <PhotoPreview photo={photo} />
      ) : (
        <Notice icon="image-outline" title={text.photoDeleted} />
      )}
      <MemberIdentity member={member} subtitle={photo?.eventTitle} avatarSize={44} />
    </>
  );
}

function PhotoPreview({ photo }: { photo: ReportedPhoto }) {
  const styles = useStyles();
  const source = getPhotoSource(photo.url, 'full');
  const aspectRatio = Math.min(
    Math.max(photo.width / photo.height, MIN_PHOTO_ASPECT_RATIO),
    MAX_PHOTO_ASPECT_RATIO,
  );
  return (
    <Image
      accessible
      accessibilityLabel={text.photoLabel(photo.eventTitle)}
      source={source}
      recyclingKey={photo.id}
      contentFit="contain"
      style={[styles.reportedPhoto, { aspectRatio }]}
    />
  );
}

interface MemberIdentityProps {
  member: ReportedMember;
  subtitle: string | undefined;
  avatarSize: number;
}

/** Nothing is truncated, because the name or the role may be what was reported. */
function MemberIdentity({ member, subtitle, avatarSize }: MemberIdentityProps) {
  const styles = useStyles();
  return (
    <View style={styles.identity}>
      <Avatar member={member} size={avatarSize} />
      <View style={styles.identityText}>
        <AppText variant="rowTitle">{member.name}</AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        <View style={styles.chips}>
          {member.isSuspended && <Chip tone="warning" label={text.suspended} />}
          {member.isOrganizer && <Chip tone="brand" label={text.organizer} />}
        </View>
      </View>
    </View>
  );
}
