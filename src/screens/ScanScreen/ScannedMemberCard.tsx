import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ScanResult } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { strings } from '../../i18n/en';
import { formatMemberHeadline, joinDetails } from '../../utils/text';
import { AwardedPoints } from './AwardedPoints';
import { RegisterOffer } from './RegisterOffer';
import { ResultCard } from './ResultCard';
import { EMBLEM_SIZE } from './styles';

/** In a shorter window, a wrapped name and headline push the buttons out of view. */
const MIN_HEIGHT_FOR_TWO_LINES = 700;

interface ScannedMemberCardProps {
  result: ScanResult;
  onRescan: () => void;
  onDismiss: () => void;
}

function describeMissingRegistration({ member, event }: ScanResult): string | undefined {
  if (!event) return undefined;
  if (event.isScannerRegistered) return strings.scan.scannedNotRegistered(member.name, event.title);
  if (event.isScannedMemberRegistered) return strings.scan.scannerNotRegistered(event.title);
  return strings.scan.neitherRegistered(event.title);
}

function describeOutcome(result: ScanResult): ComponentProps<typeof Notice> {
  const text = strings.scan;
  const message = result.event?.title;
  switch (result.outcome) {
    case 'checked_in':
      return { tone: 'success', icon: 'checkmark-circle', title: text.checkedIn, message };
    case 'already_checked_in':
      return { tone: 'brand', icon: 'checkmark-done', title: text.alreadyCheckedIn, message };
    case 'saved_only':
      return {
        tone: 'brand',
        icon: 'bookmark',
        title: text.savedOnly,
        message: describeMissingRegistration(result),
      };
  }
}

export function ScannedMemberCard({ result, onRescan, onDismiss }: ScannedMemberCardProps) {
  const navigation = useNavigation();
  const { member, event, pointsAwarded } = result;
  const isShortWindow = useWindowDimensions().height < MIN_HEIGHT_FOR_TWO_LINES;
  const outcome = describeOutcome(result);
  const canRegister = event !== null && !event.isScannerRegistered && event.isRegistrationOpen;

  return (
    <ResultCard
      emblem={<Avatar member={member} size={EMBLEM_SIZE} ringColor="surface" />}
      title={member.name}
      subtitle={formatMemberHeadline(member)}
      numberOfLines={isShortWindow ? 1 : 2}
      announcement={joinDetails(
        member.name,
        outcome.title,
        outcome.message,
        pointsAwarded > 0 ? strings.scan.pointsLabel(pointsAwarded) : null,
      )}
    >
      <Notice
        {...outcome}
        trailing={pointsAwarded > 0 && <AwardedPoints points={pointsAwarded} />}
      />
      {canRegister && <RegisterOffer eventId={event.id} onRegistered={onRescan} />}
      <ButtonRow>
        <Button
          label={strings.scan.addNote}
          variant="secondary"
          onPress={() =>
            navigation.navigate('MemberProfile', { memberId: member.id, focusNote: true })
          }
        />
        <Button
          label={strings.scan.scanNext}
          variant={canRegister ? 'secondary' : 'primary'}
          onPress={onDismiss}
        />
      </ButtonRow>
    </ResultCard>
  );
}
