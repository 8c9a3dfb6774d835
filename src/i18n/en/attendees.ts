export const attendees = {};
