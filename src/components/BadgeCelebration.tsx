export const BadgeCelebration = () => null;
