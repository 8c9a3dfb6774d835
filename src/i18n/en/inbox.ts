export const inbox = {
  title: 'Notifications',
  unreadButton: 'Notifications, new',
  unread: 'New',
  emptyTitle: 'Nothing here yet',
  emptyMessage: 'Event reminders, changes and community news will appear here.',
  emptyAction: 'Browse events',
  permission: {
    title: "Don't miss it",
    message: 'Turn on notifications and Centroid will tell you:',
    reminders: 'When your event is a day and two hours away',
    changes: 'If its time or venue changes, or a spot opens',
    news: 'When the organizers share news',
    allow: 'Turn on notifications',
    later: 'Not now',
  },
};
