import { getErrorStatus } from '../../api/errors';
import { useMemberPreview, useMemberProfile } from '../../api/members';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { RetryNotice } from '../../components/RetryNotice';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { RootStackScreenProps } from '../../constants/routes';
import { useCurrentMember } from '../../context/AuthContext';
import { strings } from '../../i18n/en';
import { NoteEditor } from './NoteEditor';
import { ProfileHeader } from './ProfileHeader';
import { ProfileMenu } from './ProfileMenu';
import { ProfileSkeleton } from './ProfileSkeleton';
import { SaveButton } from './SaveButton';
import { SharedEvents } from './SharedEvents';

export function MemberProfileScreen({ navigation, route }: RootStackScreenProps<'MemberProfile'>) {
  const { memberId, focusNote = false } = route.params;
  const isOwnProfile = useCurrentMember().id === memberId;
  const profileQuery = useMemberProfile(memberId);
  const preview = useMemberPreview(memberId);
  const { data: profile, error, isFetching, isPaused, refetch } = profileQuery;
  const member = profile ?? preview;

  if (getErrorStatus(error) === 404) {
    return (
      <Screen>
        <BackHeader />
        <ScreenScrollView>
          <EmptyState
            icon="person-outline"
            title={strings.memberProfile.notFoundTitle}
            message={strings.memberProfile.notFoundMessage}
            action={{ label: strings.memberProfile.goBack, onPress: navigation.goBack }}
          />
          <NoteEditor memberId={memberId} isMemberMissing />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <BackHeader action={member && !isOwnProfile && <ProfileMenu member={member} />} />
      <OfflineBanner />
      <QueryView
        query={{ data: member, error, isFetching, isPaused, refetch }}
        skeleton={<ProfileSkeleton />}
      >
        {(loadedMember) => (
          <ScreenScrollView onRefresh={refetch}>
            <ProfileHeader member={loadedMember} />
            {isOwnProfile ? (
              <Button
                label={strings.memberProfile.editProfile}
                variant="secondary"
                icon="create-outline"
                onPress={() => navigation.navigate('EditProfile')}
              />
            ) : (
              <>
                <SaveButton member={loadedMember} />
                <NoteEditor memberId={memberId} autoFocus={focusNote} />
                <SharedEvents memberId={memberId} events={profile?.sharedEvents ?? []} />
              </>
            )}
            {!profile && error && (
              <RetryNotice
                title={strings.memberProfile.detailsFailed}
                onRetry={() => void refetch()}
              />
            )}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
