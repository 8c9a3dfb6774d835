import { useState } from 'react';
import { View } from 'react-native';

import { useVerifySignInCode } from '../../api/auth';
import { getErrorCode, getErrorMessage } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { RootStackScreenProps } from '../../constants/routes';
import { useAuth } from '../../context/AuthContext';
import { strings } from '../../i18n/en';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { useStyles } from './styles';

export function VerifyCodeScreen({ navigation, route }: RootStackScreenProps<'VerifyCode'>) {
  const { email } = route.params;
  const styles = useStyles();
  const { startSession } = useAuth();
  const verification = useVerifySignInCode(startSession);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: Error) {
    setErrorMessage(getErrorMessage(error, strings.auth.errorsByCode));
    if (getErrorCode(error) === 'invalid_code') setCode('');
  }

  function submitCode(enteredCode: string) {
    if (enteredCode.length < CODE_LENGTH) {
      setErrorMessage(strings.auth.code.incomplete);
      return;
    }
    setErrorMessage(undefined);
    verification.mutate({ email, code: enteredCode }, { onError: showError });
  }

  function clearCode() {
    setCode('');
    setErrorMessage(undefined);
  }

  function changeCode(enteredCode: string) {
    if (verification.isPending || enteredCode === code) return;
    setCode(enteredCode);
    setErrorMessage(undefined);
    if (enteredCode.length === CODE_LENGTH) submitCode(enteredCode);
  }

  return (
    <Screen>
      <BackHeader />
      <ScreenScrollView>
        <View style={styles.introduction}>
          <AppText role="heading" variant="display">
            {strings.auth.code.title}
          </AppText>
          <View>
            <AppText color="textSecondary">{strings.auth.code.sentTo}</AppText>
            <AppText variant="rowTitle">{email}</AppText>
          </View>
        </View>
        <CodeInput code={code} onChange={changeCode} error={errorMessage} />
        <View style={styles.actions}>
          <Button
            label={strings.auth.code.submit}
            isLoading={verification.isPending}
            onPress={() => submitCode(code)}
          />
          <ResendButton email={email} onSent={clearCode} onError={showError} />
          <Button
            label={strings.auth.code.changeAddress}
            variant="ghost"
            onPress={() => navigation.popTo('SignIn')}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
