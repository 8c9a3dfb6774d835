export const ProfileSetupScreen = () => null;
