export const attendees = {
  title: 'Attendees',
  searchPlaceholder: 'Search attendees',
  saved: 'Saved',
  youHidden: 'You, hidden',
  emptyTitle: 'No one to show yet',
  emptyMessage: 'Members appear here when they register, unless they choose to stay hidden.',
  noMatchesMessage: 'Try another name, company or interest.',
};
