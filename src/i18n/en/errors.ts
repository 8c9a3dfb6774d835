export const errors = {
  tooManyRequests: 'Too many attempts. Wait a little, then try again.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your notes and bookings are safe. Reload to carry on.',
  reload: 'Reload Centroid',
};
