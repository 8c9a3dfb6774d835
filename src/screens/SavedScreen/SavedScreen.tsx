export const SavedScreen = () => null;
