/**
 * Every SMS that the server sends. India's DLT registry delivers only text that matches
 * a registered template, so a change here requires a new registration: see docs/sms.md.
 */
export const SMS_TEMPLATES = {
  signInCode:
    '{code} is your Pahiya sign-in code. It is valid for 10 minutes. Do not share it with anyone.',
  listingApproved:
    'Your listing for {listingTitle} is now live on Pahiya for 60 days.',
  listingRejected:
    'Your listing for {listingTitle} was not approved. Open My Listings in Pahiya to see why and send it again.',
  listingExpired:
    'Your listing for {listingTitle} has expired. Open My Listings in Pahiya to renew it.',
  newEnquiry:
    'A buyer has asked about your {listingTitle}. Open your Inbox in Pahiya to reply.',
  firstReply:
    'You have a reply to your enquiry about {subject}. Open your Inbox in Pahiya to read it.',
  dealerNewBooking:
    'New Pahiya test drive request for {modelName} on {date}. Confirm it at {consoleUrl}',
  dealerNewEnquiry:
    'A Pahiya customer has sent an enquiry to {dealerName}. Reply at {consoleUrl}',
  bookingConfirmed:
    '{dealerName} has confirmed your {modelName} test drive on {date}. See My Bookings in Pahiya.',
  bookingCancelledByDealer:
    '{dealerName} has cancelled your {modelName} test drive on {date}. You can book another in Pahiya.',
  bookingCancelledByCustomer:
    'A Pahiya customer has cancelled the {modelName} test drive on {date}. See your bookings at {consoleUrl}',
} as const;

export type SmsTemplateName = keyof typeof SMS_TEMPLATES;

export const SMS_TEMPLATE_NAMES = Object.keys(
  SMS_TEMPLATES,
) as SmsTemplateName[];

type PlaceholderName<Text> =
  Text extends `${string}{${infer Name}}${infer Rest}`
    ? Name | PlaceholderName<Rest>
    : never;

/** `date` is `YYYY-MM-DD`. `consoleUrl` comes from the server's settings. */
export type SmsValues<Name extends SmsTemplateName> = Record<
  Exclude<PlaceholderName<(typeof SMS_TEMPLATES)[Name]>, 'consoleUrl'>,
  string
>;
