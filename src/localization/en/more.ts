export const more = {
  activity: 'Your activity',
  helpAndSettings: 'Help and settings',
  account: 'Account',
  myListings: 'My Listings',
  myBookings: 'My Bookings',
  language: 'Language',
  dataCredits: 'Data credits',
  version: 'Pahiya {{appVersion}}',
  creditsIntroduction:
    'Pahiya is built with open data and open-source work. Borders on the map are approximate and not certified.',
  creditSubjects: {
    coasts: 'Coasts and lakes',
    places: 'Cities and place names',
    localities: 'Locality positions',
    roads: 'Highways, railways, rivers and urban areas',
    borders: 'Borders',
    font: 'Typeface',
    icons: 'Icons',
    pdfViewer: 'Brochure viewer',
  },
} as const;
