export const errors = {
  tooManyRequests: 'Too many attempts. Wait a little, then try again.',
  crashTitle: 'Something went wrong',
  crashMessage:
    'Centroid hit a problem it could not recover from. Your notes and bookings are safe.',
  restart: 'Reload Centroid',
};
