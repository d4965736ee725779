/** The data of each event of `GET /events`. */
export type LiveEvent =
  | {type: 'listing' | 'enquiry' | 'booking' | 'article'; id: string}
  | {type: 'resync'};
