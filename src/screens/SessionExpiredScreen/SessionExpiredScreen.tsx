import { useRequestSignInCode } from '../../api/auth';
import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { RootStackScreenProps } from '../../constants/routes';
import { useAuth } from '../../context/AuthContext';
import { strings } from '../../i18n/en';

export function SessionExpiredScreen({ navigation }: RootStackScreenProps<'SessionExpired'>) {
  const email = useAuth().expiredEmail ?? '';
  const codeRequest = useRequestSignInCode();

  function requestCode() {
    codeRequest.mutate(email, { onSuccess: () => navigation.navigate('VerifyCode', { email }) });
  }

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="time-outline"
          title={strings.auth.expired.title}
          message={strings.auth.expired.message(email)}
        />
        {codeRequest.error && (
          <ErrorNotice message={getErrorMessage(codeRequest.error, strings.auth.errorsByCode)} />
        )}
        <Button
          label={strings.auth.sendCode}
          isLoading={codeRequest.isPending}
          onPress={requestCode}
        />
        <Button
          label={strings.auth.useAnotherAccount}
          variant="secondary"
          onPress={() => navigation.navigate('SignIn')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
