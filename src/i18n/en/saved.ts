export const saved = {
  title: 'Saved',
  searchPlaceholder: 'Search saved people',
  offlineMessage: 'Notes will sync later',
  emptyTitle: 'Nobody saved yet',
  emptyMessage: "Scan a member's code at an event, or save them from their profile.",
  findPeople: 'Find people',

  noMatchesMessage: 'Search looks at names, roles, companies and interests.',
  metAt: (eventTitle: string) => `Met at ${eventTitle}`,
  notSynced: 'Not synced',
  unsave: 'Unsave',
  removed: (name: string) => `Removed ${name}`,
  detachedNote: 'Note not synced',
};
