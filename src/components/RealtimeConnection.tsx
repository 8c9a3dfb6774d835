export const RealtimeConnection = () => null;
