import type { ModerationActionKind } from '../api/generated';
import type { IconName } from './Icon';

export const moderationKinds: Record<
  ModerationActionKind,
  { icon: IconName; isDestructive: boolean }
> = {
  remove_photo: { icon: 'trash-outline', isDestructive: true },
  remove_profile_photo: { icon: 'person-circle-outline', isDestructive: true },
  suspend_member: { icon: 'ban-outline', isDestructive: true },
  reinstate_member: { icon: 'arrow-undo-outline', isDestructive: false },
  dismiss_report: { icon: 'checkmark-circle-outline', isDestructive: false },
};
