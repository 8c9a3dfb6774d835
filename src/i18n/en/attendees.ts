export const attendees = {
  title: 'Attendees',
  searchPlaceholder: 'Search attendees',
  everyone: 'Everyone',
  saved: 'Saved',
  you: 'You',
  emptyTitle: 'No one to show yet',
  emptyMessage: 'Members appear here when they register, unless they choose to stay hidden.',
  backToEvent: 'Back to the event',
  noMatchesTitle: 'No matches.',
  noMatchesMessage: 'Try another name, company or interest.',
};
