export const inbox = {
  title: 'Notifications',
  unreadButton: 'Notifications, new',
  unread: 'New',
  emptyTitle: 'Nothing here yet',
  emptyMessage: 'Event reminders, changes and community news appear here.',

  permission: {
    title: "Don't miss it",
    message: 'Turn on notifications to get:',
    reminders: 'A reminder the day before, and again two hours before',
    changes: 'Changes of time or venue, and spots that open up',
    news: 'News from the organizers',
    allow: 'Turn on notifications',
    later: 'Not now',
  },
};
