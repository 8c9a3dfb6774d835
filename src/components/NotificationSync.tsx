export const NotificationSync = () => null;
