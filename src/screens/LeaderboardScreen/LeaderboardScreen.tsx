export const LeaderboardScreen = () => null;
