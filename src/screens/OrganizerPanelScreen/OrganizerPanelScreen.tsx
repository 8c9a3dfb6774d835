export const OrganizerPanelScreen = () => null;
