import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { object, string } from 'yup';

import { useRequestSignInCode } from '../../api/auth';
import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { strings } from '../../i18n/en';

const emailSchema = object({
  email: string()
    .trim()
    .required(strings.auth.emailRequired)
    .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
      message: strings.auth.emailInvalid,
      excludeEmptyString: true,
    }),
});

const messagesByCode = { ...strings.auth.errorsByCode, invalid_input: strings.auth.emailInvalid };

export function EmailForm() {
  const navigation = useNavigation();
  const codeRequest = useRequestSignInCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(emailSchema),
    defaultValues: { email: '' },
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'email' });

  const submitForm = handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, {
      onSuccess: () => navigation.navigate('VerifyCode', { email }),
      onError: (error) => setError('email', { message: getErrorMessage(error, messagesByCode) }),
    });
  });

  return (
    <>
      <TextField
        label={strings.auth.emailLabel}
        placeholder={strings.auth.emailPlaceholder}
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={strings.auth.sendCode}
        isLoading={codeRequest.isPending}
        onPress={submitForm}
      />
    </>
  );
}
