import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import type { NewsRequest } from '../../api/generated';
import { useSendNews } from '../../api/organizer';
import { BackHeader } from '../../components/BackHeader';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { showToast } from '../../components/Toast';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import type { RootStackScreenProps } from '../../constants/routes';
import { strings } from '../../i18n/en';
import { NewsFields } from './NewsFields';
import { NewsPreview } from './NewsPreview';
import { type NewsDraft, newsSchema } from './newsSchema';

const text = strings.organizer.news;

export function ComposeNewsScreen({ navigation }: RootStackScreenProps<'ComposeNews'>) {
  const sendMutation = useSendNews();
  const form = useForm<NewsDraft>({
    resolver: yupResolver(newsSchema),
    defaultValues: { title: '', body: '' },
    mode: 'onChange',
  });
  const [request, setRequest] = useState<NewsRequest>();
  const [isConfirming, setIsConfirming] = useState(false);

  // An effect, so that the discard guard is off before the screen closes.
  useEffect(() => {
    if (!sendMutation.isSuccess) return;
    showToast(text.sent);
    navigation.goBack();
  }, [sendMutation.isSuccess, navigation]);

  function confirmDraft(draft: NewsDraft) {
    // Unchanged text keeps its id, so that a retry after a lost response sends nothing twice.
    const isUnchanged = draft.title === request?.title && draft.body === request.body;
    if (!isUnchanged) setRequest({ ...draft, id: randomUUID() });
    Keyboard.dismiss();
    sendMutation.reset();
    setIsConfirming(true);
  }

  return (
    <Screen>
      <BackHeader title={text.title} />
      <OfflineBanner message={text.offlineMessage} />
      <ScreenScrollView>
        <NewsFields form={form} />
        <NewsPreview control={form.control} />
      </ScreenScrollView>
      <BottomBar>
        <Button
          label={text.send}
          isLoading={sendMutation.isPending}
          onPress={() => void form.handleSubmit(confirmDraft)()}
        />
      </BottomBar>
      {request && (
        <ConfirmationSheet
          isVisible={isConfirming && !sendMutation.isSuccess}
          onClose={() => setIsConfirming(false)}
          title={text.confirmTitle}
          message={text.confirmMessage(request.title)}
          confirmLabel={text.confirm}
          cancelLabel={text.keepEditing}
          isLoading={sendMutation.isPending}
          error={sendMutation.isError ? getErrorMessage(sendMutation.error) : undefined}
          onConfirm={() => sendMutation.mutate(request)}
        />
      )}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !sendMutation.isSuccess} />
    </Screen>
  );
}
