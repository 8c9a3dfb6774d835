import { useUpdateMe } from '../../api/me';
import { SwitchRow } from '../../components/SwitchRow';
import { showErrorToast } from '../../components/Toast';
import { useCurrentMember } from '../../context/AuthContext';

interface PreferenceRowProps {
  preference: 'hiddenFromLists' | 'remindersEnabled' | 'newsEnabled';
  title: string;
  subtitle: string;
}

/** The switch updates optimistically and reverts if the request fails. */
export function PreferenceRow({ preference, title, subtitle }: PreferenceRowProps) {
  const member = useCurrentMember();
  const update = useUpdateMe();
  const pendingValue = update.isPending ? update.variables[preference] : undefined;

  return (
    <SwitchRow
      title={title}
      subtitle={subtitle}
      value={pendingValue ?? member[preference]}
      onValueChange={(value) => update.mutate({ [preference]: value }, { onError: showErrorToast })}
    />
  );
}
