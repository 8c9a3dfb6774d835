export const SuspendedScreen = () => null;
