import { useOpenUrl } from '../hooks/useOpenUrl';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';

interface LinkRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  url: string;
}

/** Opens `url` in another app. */
export function LinkRow({ url, ...rowProps }: LinkRowProps) {
  const openUrl = useOpenUrl();
  return (
    <ListRow
      {...rowProps}
      trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
      onPress={() => openUrl(url)}
    />
  );
}
