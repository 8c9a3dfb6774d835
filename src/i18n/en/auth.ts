export const auth = {
  appName: 'Centroid',
  tagline: 'Weekly events and the people building with AI in your city.',
  emailLabel: 'Email',
  emailPlaceholder: 'you@example.com',
  emailRequired: 'Enter your email address.',
  emailInvalid: "That doesn't look like an email address.",
  sendCode: 'Send me a code',
  continueWithGoogle: 'Continue with Google',
  noTracking: 'No ads. No tracking.',
  privacy: 'Privacy',
  useAnotherAccount: 'Use another account',
  errorsByCode: {
    invalid_code: 'That code is wrong or has expired. Try again, or get a new one.',
    mail_unavailable: "We couldn't send the email. Try again in a moment.",
    invalid_id_token: "Google couldn't sign you in. Try again, or use your email.",
    social_sign_in_unavailable: "Google sign-in isn't available right now. Use your email instead.",
    email_code_required: 'For this address, sign in with an email code instead.',
  },
  code: {
    title: 'Check your email',
    sentTo: 'Enter the 6-digit code we sent to',
    label: 'Sign-in code',
    validity: 'It works for 10 minutes.',
    incomplete: 'Enter all 6 digits.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: (seconds: number) => `Send a new code in ${seconds}s`,
    resent: 'A new code is on its way.',
    changeAddress: 'Use a different email',
  },
  expired: {
    title: "You've been signed out",
    message: (email: string) =>
      `Your session has ended. Sign in again as ${email} and any notes you wrote offline will sync.`,
  },
  suspended: {
    title: 'Your account is suspended',
    message:
      'Your profile and photos are hidden and your upcoming bookings were released. If you think this is a mistake, write to the organizers.',
    contact: 'Email the organizers',
    backToSignIn: 'Back to sign-in',
  },
};
