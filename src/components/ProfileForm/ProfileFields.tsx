import { useController, useFormContext } from 'react-hook-form';
import type { ComponentProps } from 'react';

import { strings } from '../../i18n/en';
import { TextField } from '../TextField';
import { InterestsField } from './InterestsField';
import { PhotoField } from './PhotoField';
import { MAX_TEXT_LENGTH, type ProfileValues } from './profileSchema';

const text = strings.profileForm;

type ProfileTextFieldProps = ComponentProps<typeof TextField> & {
  name: 'name' | 'role' | 'company' | 'linkUrl';
  /** Receives the focus from the return key, which otherwise closes the keyboard. */
  nextField?: keyof ProfileValues;
};

function ProfileTextField({ name, nextField, ...textFieldProps }: ProfileTextFieldProps) {
  const { setFocus } = useFormContext<ProfileValues>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<ProfileValues, typeof name>({ name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      enterKeyHint={nextField ? 'next' : 'done'}
      submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextField && (() => setFocus(nextField))}
      {...textFieldProps}
    />
  );
}

/** Requires a `FormProvider` that holds the form of `useProfileForm`. */
export function ProfileFields() {
  return (
    <>
      <PhotoField />
      <ProfileTextField
        name="name"
        label={text.name}
        placeholder={text.namePlaceholder}
        characterLimit={MAX_TEXT_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        nextField="role"
      />
      <ProfileTextField
        name="role"
        label={text.role}
        placeholder={text.rolePlaceholder}
        characterLimit={MAX_TEXT_LENGTH}
        textContentType="jobTitle"
        nextField="company"
      />
      <ProfileTextField
        name="company"
        label={text.company}
        placeholder={text.companyPlaceholder}
        characterLimit={MAX_TEXT_LENGTH}
        textContentType="organizationName"
        autoCapitalize="words"
        nextField="typedInterest"
      />
      <InterestsField />
      <ProfileTextField
        name="linkUrl"
        label={text.link}
        placeholder={text.linkPlaceholder}
        hint={text.linkHint}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
