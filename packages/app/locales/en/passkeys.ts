export const passkeys = {
  title: 'Passkeys',
  intro:
    'A passkey lets you sign in with your fingerprint, face or screen lock. You can still use an email code.',
  use: 'Use a passkey',
  useCodeInstead: 'The passkey was not used. Type your email address and we will send you a code.',
  none: 'You have no passkeys yet',
  add: 'Add a passkey',
  added: 'Your passkey was added.',
  notAdded: 'No passkey was added. This device may have one already.',
  unsupported: 'This device cannot make passkeys.',
  name: 'Passkey {{number}}',
  addedOnly: 'Added on {{added}}. Not used yet.',
  addedAndUsed: 'Added on {{added}}. Last used on {{used}}.',
  removeNumber: 'Remove passkey {{number}}',
  removeTitle: 'Remove this passkey?',
  removeMeaning: 'It will stop working. You can still sign in with an email code.',
  removed: 'The passkey was removed.',
} as const
