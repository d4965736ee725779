/** Shown until an operator replaces them. Keep them true to what the code does. */
export const ENGLISH_LEGAL_TEXTS = {
  disclaimer: `Everything in Pahiya is general information. It is not financial, legal or buying advice.
# Prices and EMI
On-road prices, EMIs and used-vehicle price ranges are estimates. Taxes, insurance, offers and loan terms change, so confirm them with the dealer or lender before you pay.
# Specifications and photos
Specifications, colours and photos can differ from the vehicle in the showroom. Dates and prices of upcoming models are our editors' expectations.
# Ratings and reviews
Editor ratings and user reviews are their authors' opinions.
# Used vehicles
Sellers write their own listings. We read each one before it goes live, but we do not inspect vehicles or papers. See the vehicle, and check its registration, insurance and any loan on it, before you pay anything.`,

  terms: `By using Pahiya you agree to these terms.
# Your account
You can read everything without an account. To sell, enquire, review or report, you must be 18 or older and sign in with your own Indian mobile number. Never share your sign-in code.
# Selling
List only a vehicle that you own or are allowed to sell. Describe it truthfully and use your own photos. We check every listing and every edit before it goes live. A listing stays live for 60 days, and you can renew it.
# Buying and test drives
A sale is between buyer and seller. Pahiya is not a party to it, handles no payments and gives no warranty. A test drive is only a request until the dealer confirms it.
# What you post
Your listings, photos and reviews remain yours. You allow us to show them in the app and on shared pages until you delete them.
Fraud, spam, abuse, unlawful content and other people's personal details are not allowed. You can report a listing, review or message, and block the other person in a chat.
# What we may do
We may reject or remove content, and suspend an account, that breaks these terms. We try to keep Pahiya accurate and available, but cannot promise that it always will be.
# Leaving
You can delete your account at any time from More.
# Law
Indian law governs these terms.`,

  privacy: `We collect only what Pahiya needs to work. We do not sell your data, and the app has no advertising or third-party trackers.
# What we store
If you sign in: your mobile number, your display name and, if you add it, your city.
What you send us: listings and their photos, reviews, messages, reports, and feedback with the app version.
For a test drive: the name and number that you enter, even if you are not signed in.
# Who sees your number
We use your number to sign you in and to send SMS about your listings, enquiries and test drives. Our SMS provider receives it to deliver them.
Other users see your display name, not your number. If you choose chat and call on a listing, a verified buyer who enquires about it sees your number.
A dealer sees the name and number on a test drive that you book with them. Our staff can see your number and content when they moderate or help you.
# Photos
We remove location and camera details from your photos. A live listing and its photos are public, also to anyone who has its link.
# Location
The app asks for your approximate location only to find dealers and the city near you. It may tell our server which city or part of the map you are looking at. We do not store your location.
# Counting and safety
To count views and to limit abuse we use your IP address and a random id for this installation. We store them only in scrambled form.
# On your phone
Saved stories and brochures, your shortlist and an unfinished listing stay on your phone. Signing out removes your private data from the phone and keeps saved stories.
# Deleting your data
Delete your account from More, or on our website. This removes your profile, listings, photos, reviews and enquiries. It cancels your open test drives and erases your name and number from all of them. Feedback that you sent is kept without a link to you.
If your account is suspended when you delete it, we keep your number in scrambled form for 180 days, only so that the suspension also applies to a new account on that number.
Photos that you upload but never publish are deleted after a day.`,
};
