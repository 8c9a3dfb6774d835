export const AttendeesScreen = () => null;
