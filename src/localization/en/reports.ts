export const reports = {
  report: 'Report',
  title: {
    listing: 'Report this listing',
    review: 'Report this review',
    message: 'Report this message',
  },
  explanation:
    'What is wrong? Our team will check it and keep your name private.',
  reason: {
    fraud: 'Fraud or a scam',
    incorrect: 'Wrong or misleading',
    offensive: 'Abusive or offensive',
    spam: 'Spam or advertising',
    other: 'Something else',
  },
  comment: 'Details (optional)',
  send: 'Send report',
  sent: 'Thank you. Our team will check this.',
  discardTitle: 'Discard this report?',
  discardMessage: 'The details that you typed will be lost.',
  offline: 'Connect to the internet to send a report.',
} as const;
