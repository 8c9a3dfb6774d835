import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import type { ScanResult } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { strings } from '../../i18n/en';
import { formatMemberHeadline } from '../../utils/text';
import { AwardedPoints } from './AwardedPoints';
import { RegisterOffer } from './RegisterOffer';
import { RisingCard } from './RisingCard';
import { EMBLEM_SIZE, useStyles } from './styles';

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
  const styles = useStyles();
  const navigation = useNavigation();
  const { member, event, pointsAwarded } = result;
  const outcome = describeOutcome(result);
  const canRegister = event !== null && !event.isScannerRegistered && event.isRegistrationOpen;

  return (
    <RisingCard
      emblem={<Avatar member={member} size={EMBLEM_SIZE} ringColor="surface" />}
      title={member.name}
      subtitle={formatMemberHeadline(member)}
      announcement={`${member.name}. ${outcome.title}`}
    >
      <Notice
        {...outcome}
        trailing={pointsAwarded > 0 && <AwardedPoints points={pointsAwarded} />}
      />
      {canRegister && <RegisterOffer eventId={event.id} onRegistered={onRescan} />}
      <View style={styles.actions}>
        <Button
          label={strings.scan.addNote}
          variant="secondary"
          style={styles.action}
          onPress={() =>
            navigation.navigate('MemberProfile', { memberId: member.id, focusNote: true })
          }
        />
        <Button
          label={strings.scan.scanNext}
          variant={canRegister ? 'secondary' : 'primary'}
          style={styles.action}
          onPress={onDismiss}
        />
      </View>
    </RisingCard>
  );
}
