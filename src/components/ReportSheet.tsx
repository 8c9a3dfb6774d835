import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { object, string } from 'yup';

import { getErrorMessage } from '../api/errors';
import type { ReportReason, ReportRequest } from '../api/generated';
import { useCreateReport } from '../api/reports';
import { strings } from '../i18n/en';
import { createThemedStyles } from '../styles/theme';
import { createTextSchema } from '../utils/textSchema';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { RowGroup } from './RowGroup';
import { TextField } from './TextField';
import { showToast } from './Toast';
import { Touchable } from './Touchable';

const REASONS: ReportReason[] = ['spam', 'harassment', 'inappropriate', 'other'];
const MAX_TEXT_LENGTH = 500;

const reportSchema = object({
  reason: string().oneOf(REASONS).required(strings.report.reasonRequired),
  text: createTextSchema(MAX_TEXT_LENGTH),
});

interface ReportSheetProps extends Pick<ReportRequest, 'targetType' | 'targetId'> {
  isVisible: boolean;
  onClose: () => void;
}

/** Closing keeps what was typed, until the report is sent or the target changes. */
export function ReportSheet(props: ReportSheetProps) {
  return <ReportForm key={props.targetId} {...props} />;
}

function ReportForm({ targetType, targetId, isVisible, onClose }: ReportSheetProps) {
  const reportMutation = useCreateReport();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(reportSchema),
    defaultValues: { text: '' },
    mode: 'onChange',
  });

  function closeSheet() {
    if (reportMutation.isError) reportMutation.reset();
    onClose();
  }

  function finishReport() {
    onClose();
    reset();
    showToast(strings.report.sent);
  }

  const submitReport = handleSubmit(({ reason, text }) =>
    reportMutation.mutate(
      { targetType, targetId, reason, text: text || null },
      { onSuccess: finishReport },
    ),
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={strings.report.titles[targetType]}
    >
      <AppText color="textSecondary">{strings.report.message}</AppText>
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <ReasonField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="text"
        render={({ field, fieldState }) => (
          <TextField
            label={strings.report.textLabel}
            placeholder={strings.report.textPlaceholder}
            multiline
            characterLimit={MAX_TEXT_LENGTH}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {reportMutation.isError && (
        <ErrorNotice message={getErrorMessage(reportMutation.error, strings.report.errors)} />
      )}
      <Button
        label={strings.report.submit}
        isLoading={reportMutation.isPending}
        onPress={() => void submitReport()}
      />
    </BottomSheet>
  );
}

interface ReasonFieldProps {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
  error: string | undefined;
}

function ReasonField({ value, onChange, error }: ReasonFieldProps) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={strings.report.reasonLabel} style={styles.reasons}>
      <RowGroup>
        {REASONS.map((reason) => (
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
