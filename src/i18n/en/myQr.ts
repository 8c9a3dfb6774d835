export const myQr = {
  codeLabel: 'Your QR code',
  hint: 'Let someone scan this to save you and check you both in.',
  checkedIn: "You're checked in",
  newCode: 'Get a new code',
  confirmTitle: 'Get a new code?',
  confirmMessage:
    'Your current code stops working at once. People who have already saved you keep you.',
  confirm: 'Replace my code',
  replaced: 'Your new code is ready',
};
