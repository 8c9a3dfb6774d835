export const ComposeNewsScreen = () => null;
