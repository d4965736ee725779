export const feedback = {
  title: 'Send feedback',
  heading: 'What can we do better?',
  intro:
    'Report a problem, ask for a feature or tell us which vehicle is missing.',
  label: 'Your feedback',
  placeholder: 'Write in English or Hindi',
  versionHint: 'Your app version ({{appVersion}}) is sent with it.',
  required: 'Write a few words first.',
  send: 'Send',
  offline: 'Connect to the internet to send this.',
  sent: {
    title: 'Thank you',
    message: 'Your feedback has reached our team.',
    action: 'Done',
  },
  discard: {
    title: 'Discard your feedback?',
    message: "What you have written hasn't been sent.",
  },
} as const;
