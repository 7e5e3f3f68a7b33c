export const auth = {
  signIn: 'Sign in',
  emailIntro: 'We will email you a code. You do not need a password.',
  email: 'Email address',
  emailHint: 'Other people never see it.',
  sendCode: 'Send code',
  haveCode: 'I already have a code',
  expired: 'You were signed out. Sign in again. Your unsent messages are kept.',
  codeTitle: 'Enter your code',
  codeIntro: 'Look for our email at {{email}}. It may be in your spam folder.',
  codeInTerminal:
    'This server does not send email. Your code is printed in the terminal where the server runs.',
  code: 'Code',
  codeHint: 'It has {{digits}} digits and works for {{minutes}} minutes. Never share it.',
  sendAgain: 'Send a new code',
  sentAgain: 'We sent a new code.',
  suspendedTitle: 'Your account is suspended',
  suspendedMeaning:
    'A moderator stopped this account after a report. You cannot sign in, and other people cannot see your profile.',
  suspendedAppeal: 'If you think this is a mistake, you can ask us to look again.',
  contactAt: 'Our email address is {{address}}',
  writeToUs: 'Write to us',
  contactUnknown: 'Contact the organization that gave you this app.',
} as const
