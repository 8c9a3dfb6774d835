export const VerifyCodeScreen = () => null;
