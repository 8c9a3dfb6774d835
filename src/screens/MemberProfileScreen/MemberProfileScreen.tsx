export const MemberProfileScreen = () => null;
