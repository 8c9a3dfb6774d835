import { View } from 'react-native';

import type { ReportReason } from '../api/generated';
import { strings } from '../i18n/en';
import { createThemedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { RowGroup } from './RowGroup';
import { Touchable } from './Touchable';

export const REPORT_REASONS: ReportReason[] = ['spam', 'harassment', 'inappropriate', 'other'];

interface ReportReasonFieldProps {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
  error: string | undefined;
}

export function ReportReasonField({ value, onChange, error }: ReportReasonFieldProps) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={strings.report.reasonLabel} style={styles.reasons}>
      <RowGroup>
        {REPORT_REASONS.map((reason) => (
          <Touchable
            key={reason}
            role="radio"
            aria-checked={reason === value}
            onPress={() => onChange(reason)}
            style={styles.reason}
          >
            <Icon
              name={reason === value ? 'radio-button-on' : 'radio-button-off'}
              color={reason === value ? 'brand' : 'textSecondary'}
            />
            <AppText style={styles.reasonLabel}>{strings.report.reasons[reason]}</AppText>
          </Touchable>
        ))}
      </RowGroup>
      <FieldMessage error={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  reasons: { gap: spacing.sm },
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  reasonLabel: { flex: 1 },
}));
