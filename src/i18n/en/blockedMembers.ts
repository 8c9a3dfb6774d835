export const blockedMembers = {};
