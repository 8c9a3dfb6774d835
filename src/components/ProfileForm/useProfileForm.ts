import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { getInvalidFields } from '../../api/errors';
import type { Me } from '../../api/generated';
import { useUpdateMe } from '../../api/me';
import { useCurrentMember } from '../../context/AuthContext';
import { strings } from '../../i18n/en';
import { showErrorToast } from '../Toast';
import { appendInterest, profileSchema, type ProfileValues } from './profileSchema';

const INPUTS_BY_API_FIELD: Partial<Record<string, keyof ProfileValues>> = {
  name: 'name',
  role: 'role',
  company: 'company',
  interests: 'typedInterest',
  linkUrl: 'linkUrl',
};

function toProfileValues(member: Me): ProfileValues {
  return {
    name: member.name,
    role: member.role ?? '',
    company: member.company ?? '',
    interests: member.interests,
    typedInterest: '',
    linkUrl: member.linkUrl ?? '',
    hiddenFromLists: member.hiddenFromLists,
  };
}

export function useProfileForm() {
  const member = useCurrentMember();
  const update = useUpdateMe();
  const form = useForm({
    resolver: yupResolver(profileSchema),
    // Fields that the member has not edited follow the server, which may be newer than the cache.
    values: toProfileValues(member),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });

  function showError(error: Error) {
    const inputs = getInvalidFields(error).flatMap((field) => INPUTS_BY_API_FIELD[field] ?? []);
    if (inputs.length === 0) showErrorToast(error);
    for (const input of inputs) {
      form.setError(input, { message: strings.profileForm.fieldRefused }, { shouldFocus: true });
    }
  }

  const saveProfile = form.handleSubmit(({ typedInterest, interests, ...values }) => {
    update.mutate(
      { ...values, interests: appendInterest(interests, typedInterest) },
      { onError: showError },
    );
  });

  return { form, saveProfile, isSaving: update.isPending, isSaved: update.isSuccess };
}
