export const blocks = {
  title: 'Blocked people',
  ask: 'Block {{name}}?',
  effect:
    'They cannot find you, write to you or call you. If you are buddies, that ends. We do not tell them.',
  coversCaregiver: 'This also blocks their caregiver, and everyone that caregiver cares for.',
  canUndo: 'You can unblock them later in Settings.',
  done: '{{name}} is blocked.',
  unblock: 'Unblock',
  unblockName: 'Unblock {{name}}',
  askUnblock: 'Unblock {{name}}?',
  unblockEffect: 'They can find you and send you a request again. This does not make you buddies.',
  unblocked: '{{name}} is no longer blocked.',
  empty: 'You have not blocked anyone',
  emptyHint: 'You can block anyone from their profile, a request or a chat. We do not tell them.',
} as const
