export const settings = {
  title: 'Settings',
  offlineMessage: 'Changes need a connection',
  privacySection: 'Privacy',
  hide: 'Hide from attendee lists',
  hideCaption:
    "Also hides you from search. You can still be scanned, and you stay on the leaderboard, on your photos and in others' Saved.",
  blockedMembers: 'Blocked members',
  notificationsSection: 'Notifications',
  reminders: 'Event reminders',
  remindersCaption: '24 and 2 hours before each event',
  news: 'Community news',
  newsCaption: 'Announcements from the organizers',
  permissionOff: 'Notifications are off on this phone.',
  turnOn: 'Turn on',
  contact: 'Contact the organizers',
  conduct: 'Code of conduct',
  privacyPolicy: 'Privacy policy',
  linkFailed: 'No app on this phone can open that link.',
  accountSection: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your profile, notes and bookings will be here when you sign in again.',
  unsyncedNotesMessage: (count: number) =>
    count === 1
      ? "1 note hasn't synced yet. If you sign out now, your changes to it are lost."
      : `${count} notes haven't synced yet. If you sign out now, your changes to them are lost.`,
  unfinishedUploadsMessage: (count: number) =>
    count === 1
      ? "1 photo hasn't finished uploading and won't be added."
      : `${count} photos haven't finished uploading and won't be added.`,
  confirmSignOut: 'Yes, sign out',
  deleteAccount: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    "This removes your profile, notes, saved people, photos and points, and releases your upcoming bookings. It can't be undone.",
  confirmDelete: 'Delete my account',
  deleted: 'Your account has been deleted.',
};
