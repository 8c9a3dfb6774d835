import { Icon } from './Icon';

/** Marks a row that opens another screen. */
export function Chevron() {
  return <Icon name="chevron-forward" size={18} color="textSecondary" />;
}
