export const SessionExpiredScreen = () => null;
