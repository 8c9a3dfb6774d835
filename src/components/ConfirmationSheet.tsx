import { View } from 'react-native';

import { strings } from '../i18n/en';
import { createThemedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

interface ConfirmationSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onDismiss?: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Shown in the sheet, because a toast would be drawn behind it. */
  error?: string;
}

export function ConfirmationSheet({
  isVisible,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel = strings.common.cancel,
  onConfirm,
  onDismiss,
  isDestructive = false,
  isLoading = false,
  error,
}: ConfirmationSheetProps) {
  const styles = useStyles();

  // Closing during the request would hide its error.
  function closeSheet() {
    if (!isLoading) onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} onClose={closeSheet} onDismiss={onDismiss} title={title}>
      <AppText color="textSecondary">{message}</AppText>
      {error ? <ErrorNotice message={error} /> : null}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" isDisabled={isLoading} onPress={onClose} />
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  buttons: { gap: spacing.sm, paddingTop: spacing.sm },
}));
