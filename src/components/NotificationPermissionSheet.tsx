import { useMutationState } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { claimPermissionPrompt } from '../api/notifications/deliveryState';
import { AVAILABILITY_ALERT_MUTATION_KEY, REGISTER_MUTATION_KEY } from '../api/registrations';
import { strings } from '../i18n/en';
import { createThemedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const text = strings.inbox.permission;

const benefits: { icon: IconName; label: string }[] = [
  { icon: 'alarm-outline', label: text.reminders },
  { icon: 'calendar-outline', label: text.changes },
  { icon: 'megaphone-outline', label: text.news },
];

interface NotificationPermissionSheetProps {
  canRequest: boolean;
  onRequest: () => void;
}

function useHasSucceeded(mutationKey: readonly unknown[]): boolean {
  const filters = { mutationKey, status: 'success' as const };
  return useMutationState({ filters, select: ({ mutationId }) => mutationId }).length > 0;
}

/** Opens once, when the member first does something that a notification follows up. */
export function NotificationPermissionSheet({
  canRequest,
  onRequest,
}: NotificationPermissionSheetProps) {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);
  const hasRegistered = useHasSucceeded(REGISTER_MUTATION_KEY);
  const hasSetAlert = useHasSucceeded(AVAILABILITY_ALERT_MUTATION_KEY);
  const shouldAsk = canRequest && (hasRegistered || hasSetAlert);

  useEffect(() => {
    if (shouldAsk) void claimPermissionPrompt().then(setIsVisible);
  }, [shouldAsk]);

  function acceptPrompt(): void {
    setIsVisible(false);
    onRequest();
  }

  return (
    <BottomSheet isVisible={isVisible} onClose={() => setIsVisible(false)} title={text.title}>
      <AppText color="textSecondary">{text.message}</AppText>
      {benefits.map(({ icon, label }) => (
        <View key={icon} style={styles.benefit}>
          <IconTile icon={icon} />
          <AppText style={styles.label}>{label}</AppText>
        </View>
      ))}
      <View style={styles.buttons}>
        <Button label={text.allow} onPress={acceptPrompt} />
        <Button label={text.later} variant="secondary" onPress={() => setIsVisible(false)} />
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  buttons: { gap: spacing.sm, paddingTop: spacing.sm },
}));
