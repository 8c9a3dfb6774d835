import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { useMemberDiscovery } from '../../api/members';
import { strings } from '../../i18n/en';
import { Chip } from '../Chip';
import { TextField } from '../TextField';
import {
  appendInterest,
  includesInterest,
  MAX_INTEREST_COUNT,
  type ProfileValues,
} from './profileSchema';
import { useStyles } from './styles';

const MAX_SUGGESTION_COUNT = 5;

const text = strings.profileForm;

/** Returns the community's popular interests, then the starter set, without those already chosen. */
function useSuggestedInterests(interests: string[]): string[] {
  const popularInterests = useMemberDiscovery().data?.popularInterests ?? [];
  if (interests.length >= MAX_INTEREST_COUNT) return [];
  return text.starterInterests
    .reduce(appendInterest, popularInterests)
    .filter((suggestion) => !includesInterest(interests, suggestion))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function InterestsField() {
  const styles = useStyles();
  const { trigger, clearErrors } = useFormContext<ProfileValues>();
  const {
    field: { value: interests, onChange: setInterests },
  } = useController<ProfileValues, 'interests'>({ name: 'interests' });
  const {
    field: { ref, value: typedInterest, onChange: setTypedInterest },
    fieldState,
  } = useController<ProfileValues, 'typedInterest'>({ name: 'typedInterest' });
  const suggestions = useSuggestedInterests(interests);

  async function addTypedInterest() {
    if (!(await trigger('typedInterest'))) return;
    setInterests(appendInterest(interests, typedInterest));
    setTypedInterest('');
  }

  function removeInterest(interest: string) {
    setInterests(interests.filter((candidate) => candidate !== interest));
    clearErrors('typedInterest');
  }

  return (
    <View>
      <TextField
        ref={ref}
        label={text.interests}
        placeholder={text.interestPlaceholder}
        hint={text.interestCount(interests.length, MAX_INTEREST_COUNT)}
        error={fieldState.error?.message}
        value={typedInterest}
        onChangeText={setTypedInterest}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={addTypedInterest}
      />
      <View style={styles.chips}>
        {typedInterest.trim() !== '' && (
          <Chip
            label={text.addInterest(typedInterest.trim())}
            size="large"
            tone="brand"
            icon="add"
            onPress={addTypedInterest}
          />
        )}
        {interests.map((interest) => (
          <Chip
            key={interest}
            label={interest}
            size="large"
            tone="accent"
            icon="checkmark"
            accessibilityLabel={text.removeInterest(interest)}
            onPress={() => removeInterest(interest)}
          />
        ))}
        {suggestions.map((interest) => (
          <Chip
            key={interest}
            label={interest}
            size="large"
            icon="add"
            accessibilityLabel={text.addInterest(interest)}
            onPress={() => setInterests([...interests, interest])}
          />
        ))}
      </View>
    </View>
  );
}
