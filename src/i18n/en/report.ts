export const report = {
  titles: { member: 'Report this member', photo: 'Report this photo' },
  message: 'Only the organizers see your report. Nobody else is told who sent it.',
  reasonLabel: 'Reason',
  reasons: {
    spam: 'Spam',
    harassment: 'Harassment',
    inappropriate: 'Inappropriate content',
    other: 'Something else',
  },
  reasonRequired: 'Choose a reason.',
  textLabel: 'Details (optional)',
  textPlaceholder: 'What happened?',
  submit: 'Send report',
  sent: 'Report sent. The organizers will review it.',
  errors: { not_found: 'This has already been removed, so there is nothing to report.' },
};
