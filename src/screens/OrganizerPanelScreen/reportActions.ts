import type { QueuedReport } from '../../api/generated';
import type { ModerationAction } from '../../api/organizer';

/** Returns the actions that apply to `report`, in display order. */
export function getReportActions(report: QueuedReport): ModerationAction[] {
  const { member, photo } = report;
  const actions: Omit<ModerationAction, 'memberName'>[] = [];

  if (photo) actions.push({ kind: 'remove_photo', targetId: photo.id });
  if (report.targetType === 'member' && member.photoUrl) {
    actions.push({ kind: 'remove_profile_photo', targetId: report.id });
  }
  if (!member.isOrganizer && !member.isSuspended) {
    actions.push({ kind: 'suspend_member', targetId: member.id });
  }
  actions.push({ kind: 'dismiss_report', targetId: report.id });

  return actions.map((action) => ({ ...action, memberName: member.name }));
}
