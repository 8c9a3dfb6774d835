export const myQr = {};
