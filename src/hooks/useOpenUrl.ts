import { showToast } from '../components/Toast';
import { useServices } from '../context/ServicesContext';
import { strings } from '../i18n/en';

export function useOpenUrl(): (url: string) => void {
  const { links } = useServices();
  return (url) => void links.openUrl(url).catch(() => showToast(strings.settings.linkFailed));
}
