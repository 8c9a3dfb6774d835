import { useSignInWithGoogle } from '../../api/auth';
import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useAuth } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n/en';

export function GoogleButton() {
  const { googleSignIn } = useServices();
  const { startSession } = useAuth();
  const signIn = useSignInWithGoogle(googleSignIn, startSession);

  return (
    <>
      <Button
        label={strings.auth.continueWithGoogle}
        variant="secondary"
        icon="logo-google"
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
      {signIn.error && (
        <ErrorNotice message={getErrorMessage(signIn.error, strings.auth.errorsByCode)} />
      )}
    </>
  );
}
