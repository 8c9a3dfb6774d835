export const memberProfile = {};
