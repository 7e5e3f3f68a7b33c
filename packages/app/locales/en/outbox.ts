export const outbox = {
  refused: {
    request: 'Your buddy request was not sent',
    answer: 'Your change to a buddy request was not saved',
    block: 'The block was not saved',
    report: 'Your report was not sent',
    change: 'Your change was not saved',
  },
  triedLater: 'It was waiting for a connection. We tried to send it, and that did not work.',
  keepWords: 'This is what you wrote. To keep your words, copy them now.',
  stranded: {
    title: 'What you wrote was not sent',
    reason: 'You are no longer in that group. To keep your words, copy them now.',
  },
  understood: 'OK',
} as const
