import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { getErrorMessage } from '../api/errors';
import type { ReportRequest } from '../api/generated';
import { useCreateReport } from '../api/reports';
import { strings } from '../i18n/en';
import { createTextSchema } from '../utils/textSchema';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { REPORT_REASONS, ReportReasonField } from './ReportReasonField';
import { TextField } from './TextField';
import { showToast } from './Toast';

const MAX_TEXT_LENGTH = 500;

const reportSchema = object({
  reason: string().oneOf(REPORT_REASONS).required(strings.report.reasonRequired),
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
          <ReportReasonField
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
