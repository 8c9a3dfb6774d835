export const myQr = {
  codeLabel: 'Your QR code',
  hint: 'Let someone scan this to save you and check you both in.',
  checkedIn: 'Checked in',
  newCode: 'Get a new code',
  confirmTitle: 'Get a new code?',
  confirmMessage:
    'Your current code stops working at once. You stay in the Saved list of everyone who already scanned it.',
  confirm: 'Replace my code',
  replaced: 'Your new code is ready',
};
