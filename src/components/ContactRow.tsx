import { strings } from '../i18n/en';
import { LinkRow } from './LinkRow';

export function ContactRow({ email }: { email: string }) {
  return (
    <LinkRow
      icon="mail-outline"
      title={strings.settings.contact}
      subtitle={email}
      url={`mailto:${email}`}
    />
  );
}
