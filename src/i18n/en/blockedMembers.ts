export const blockedMembers = {
  title: 'Blocked members',
  explanation:
    "You and these members can't see or scan each other. Unblocking brings back your saved note.",
  unblock: 'Unblock',
  unblockLabel: (name: string) => `Unblock ${name}`,
  unblocked: (name: string) => `Unblocked ${name}`,
  emptyTitle: 'Nobody is blocked',
  emptyMessage: 'To block a member, open the menu on their profile. They are not told.',
};
