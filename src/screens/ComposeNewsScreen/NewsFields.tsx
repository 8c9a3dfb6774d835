import { Controller, type UseFormReturn } from 'react-hook-form';

import { TextField } from '../../components/TextField';
import { strings } from '../../i18n/en';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH, type NewsDraft } from './newsSchema';

export function NewsFields({ form }: { form: UseFormReturn<NewsDraft> }) {
  const text = strings.organizer.news;
  return (
    <>
      <Controller
        control={form.control}
        name="title"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={text.titleLabel}
            placeholder={text.titlePlaceholder}
            value={field.value}
            onChangeText={field.onChange}
            characterLimit={MAX_TITLE_LENGTH}
            error={fieldState.error?.message}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('body')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="body"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={text.bodyLabel}
            placeholder={text.bodyPlaceholder}
            value={field.value}
            onChangeText={field.onChange}
            characterLimit={MAX_BODY_LENGTH}
            error={fieldState.error?.message}
            multiline
          />
        )}
      />
    </>
  );
}
