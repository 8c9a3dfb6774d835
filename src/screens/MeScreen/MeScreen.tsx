export const MeScreen = () => null;
