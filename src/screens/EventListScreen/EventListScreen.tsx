export const EventListScreen = () => null;
