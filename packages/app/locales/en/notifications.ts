export const notifications = {
  title: 'Notifications',
  hint: 'For messages, buddy requests and calls, while the app is running. They never show what a message says.',
  refused:
    'This device does not allow notifications from this app. You can allow them in its settings.',
  message: 'New message',
  missedCall: 'Missed call',
  call: 'Incoming call',
  request: 'New buddy request',
  accepted: 'Your buddy request was accepted',
} as const
