export const MyQrScreen = () => null;
