export const profileForm = {};
