export const ScanScreen = () => null;
