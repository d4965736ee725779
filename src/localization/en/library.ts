export const library = {
  title: 'Offline Library',
  types: {article: 'Story', brochure: 'Brochure'},
  usage: '{{used}} of {{limit}}',
  usageLabel: 'Space used',
  itemCount_one: '{{count}} saved item',
  itemCount_other: '{{count}} saved items',
  deleteItem: 'Delete {{title}}',
  deleteAll: 'Delete all',
  deletion: {
    title_one: 'Delete this item?',
    title_other: 'Delete all {{count}} items?',
    message_one: "You'll need a connection to read it again.",
    message_other: "You'll need a connection to read them again.",
    confirm: 'Delete',
  },
  empty: {
    title: 'Nothing saved yet',
    message:
      'Save a story or open a brochure, and read it here with no connection.',
  },
  full: {
    title: 'Your Offline Library is full',
    message: 'It holds up to {{limit}}. Delete something to save this.',
    action: 'Free space',
  },
  brochure: {
    downloading: 'Downloading brochure',
    savedHint: 'It will stay in your Offline Library.',
    share: 'Share brochure',
    shareFailed: "Couldn't share the brochure. Please try again.",
    offline: {
      title: "You're offline",
      message: 'The download will start as soon as you are connected.',
    },
    cancelled: {
      title: 'Download cancelled',
      message: 'Nothing was saved to your phone.',
    },
    failed: {
      title: "Couldn't download the brochure",
      message: "Check your connection and your phone's storage.",
    },
    libraryFull: {
      title: 'No room for this brochure',
      message: 'Delete something from your Offline Library, then retry.',
    },
    unreadable: {
      title: "Couldn't show the brochure",
      message: 'Try again, or share it to open it in another app.',
    },
    absent: {
      title: 'No brochure yet',
      message: "We don't have a brochure for this model.",
      action: 'Go back',
    },
  },
} as const;
