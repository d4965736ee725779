// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/listings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Live listings, filtered and sorted */
        get: operations["listListings"];
        put?: never;
        /** Submits a listing for moderation; a repeat returns the same listing */
        post: operations["createListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/statuses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Current status and price; deleted and unapproved ids are omitted */
        get: operations["listListingStatuses"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A listing; only its seller and editors can read unapproved content */
        get: operations["getListing"];
        put?: never;
        post?: never;
        /** Deletes a listing with its photos and enquiries */
        delete: operations["deleteListing"];
        options?: never;
        head?: never;
        /** Edits a listing; any change returns it to moderation */
        patch: operations["updateListing"];
        trace?: never;
    };
    "/me/listings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The caller's listings in every status, newest first */
        get: operations["listOwnListings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{id}/mark-sold": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Marks a live, pending or expired listing as sold; safe to repeat */
        post: operations["markListingSold"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/listings/{id}/renew": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Makes an expired listing live for another 60 days */
        post: operations["renewListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/home": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The content of the Home screen */
        get: operations["getHome"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Models, live listings and articles; tolerates misspelled names */
        get: operations["searchContent"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/brands": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Every brand, by name */
        get: operations["listBrands"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/models": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Filtered models: launched and upcoming ones, unless `status` is given */
        get: operations["listModels"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/models/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A model with its variants, colours, photos and similar models */
        get: operations["getModel"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/variants": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Variants with their models, in the order of `ids`; unknown ids are omitted */
        get: operations["listVariants"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{collection}/{fileName}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A photo or brochure; `width` picks the smallest stored size that covers it */
        get: operations["getMediaFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/articles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Published articles, newest first */
        get: operations["listArticles"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/articles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A published article with its body and related models */
        get: operations["getArticle"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/models/{id}/price-estimate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** What other sellers ask for a similar vehicle */
        get: operations["getPriceEstimate"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/variants/{id}/quote": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A variant's itemised on-road price in a city */
        get: operations["getQuote"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/models/{id}/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A model's reviews, newest first; none for an upcoming model */
        get: operations["listModelReviews"];
        put?: never;
        /** Reviews a model; each user can review it once */
        post: operations["createReview"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The caller's reviews, newest first */
        get: operations["listOwnReviews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reviews/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Deletes the caller's review */
        delete: operations["deleteReview"];
        options?: never;
        head?: never;
        /** Edits the caller's review */
        patch: operations["updateReview"];
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answers 200 only while the database does */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/cities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Every city, largest first */
        get: operations["listCities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dealers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Verified dealers, nearest first to `near` or to the centre of `city` */
        get: operations["listDealers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dealers/pins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The name and position of every matching verified dealer */
        get: operations["listDealerPins"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dealers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One verified dealer */
        get: operations["getDealer"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request a test drive; an identical repeat returns the same booking */
        post: operations["createBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings/lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** The bookings of `bookingTokens`, together with a signed-in caller's own */
        post: operations["lookUpBookings"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One booking, by bearer token or `X-Booking-Token` */
        get: operations["getBooking"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bookings/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel a booking until the day before it, by bearer token or `X-Booking-Token` */
        post: operations["cancelBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The caller's bookings and all on their number, open ones first */
        get: operations["listOwnBookings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/otp/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a sign-in code by SMS */
        post: operations["requestOtp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/otp/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with a code, creating the account on first use */
        post: operations["verifyOtp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a refresh token for new tokens; safe to repeat */
        post: operations["refreshTokens"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End the session of the refresh token, or else of the bearer token */
        post: operations["logOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The signed-in user */
        get: operations["getMe"];
        put?: never;
        post?: never;
        /** Delete the account with its listings, reviews and enquiries */
        delete: operations["deleteMe"];
        options?: never;
        head?: never;
        /** Change the display name or city */
        patch: operations["updateMe"];
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stores a listing photo of at most 10 MB and 50 megapixels */
        post: operations["uploadPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/enquiries/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The number of the caller's enquiries that have an unread message */
        get: operations["getUnreadCount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/enquiries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The caller's enquiries, the most recently active first */
        get: operations["listEnquiries"];
        put?: never;
        /** Sends a message about a listing or to a dealer, in the caller's one enquiry on it */
        post: operations["createEnquiry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/enquiries/lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A listing or dealer as an enquiry's subject, and the caller's enquiry on it if one exists */
        get: operations["lookUpEnquiry"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/enquiries/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** An enquiry with its messages, the newest first */
        get: operations["listMessages"];
        put?: never;
        /** Sends a message. A repeat of `messageId` returns the stored one */
        post: operations["createMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/enquiries/{id}/mark-read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Moves the caller's read marker forward to `sequence`, or to the newest message */
        post: operations["markEnquiryRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/enquiries/{id}/block": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stops all messages between the caller and the other party */
        post: operations["blockEnquiry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/enquiries/{id}/unblock": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Removes the caller's block; one by the other party remains */
        post: operations["unblockEnquiry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reports a listing, review or message. A repeat updates and reopens the caller's report */
        post: operations["createReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Server-Sent Events that name a change to the caller's records, to `listingIds` or to an article */
        get: operations["streamEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Helpline numbers, grievance contact and legal texts */
        get: operations["getSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feedback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sends feedback or a feature request, with or without signing in */
        post: operations["createFeedback"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/l/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A listing's public page */
        get: operations["getListingPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/m/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A model's public page */
        get: operations["getModelPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/a/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** An article's public page */
        get: operations["getArticlePage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fonts/{weight}.woff2": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One weight of Poppins, for the public pages */
        get: operations["getPageFont"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/terms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The terms text as a public page */
        get: operations["getTermsPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/privacy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The privacy text as a public page */
        get: operations["getPrivacyPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/delete-account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The form that deletes an account without the app */
        get: operations["getAccountDeletionPage"];
        put?: never;
        /** Without `code`, sends one to `phone`; with it, deletes the account */
        post: operations["submitAccountDeletion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/.well-known/assetlinks.json": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lets shared links open the Android app, once ANDROID_CERT_FINGERPRINT is set */
        get: operations["getAndroidAssetLinks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/.well-known/apple-app-site-association": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lets shared links open the iOS app, once APPLE_TEAM_ID is set */
        get: operations["getAppleSiteAssociation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/articles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of articles */
        get: operations["listStaffArticles"];
        put?: never;
        /** Adds a record to articles */
        post: operations["createStaffArticle"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/articles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One record of articles */
        get: operations["getStaffArticle"];
        /** Replaces a record of articles that is still at expectedVersion */
        put: operations["updateStaffArticle"];
        post?: never;
        /** Deletes a record of articles that nothing uses */
        delete: operations["deleteStaffArticle"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/audit-entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of audit-entries */
        get: operations["listStaffAuditEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/audit-entries/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One record of audit-entries */
        get: operations["getStaffAuditEntry"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of bookings */
        get: operations["listStaffBookings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/bookings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One record of bookings */
        get: operations["getStaffBooking"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/brands": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of brands */
        get: operations["listStaffBrands"];
        put?: never;
        /** Adds a record to brands */
        post: operations["createStaffBrand"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/brands/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One record of brands */
        get: operations["getStaffBrand"];
        /** Replaces a record of brands that is still at expectedVersion */
        put: operations["updateStaffBrand"];
        post?: never;
        /** Deletes a record of brands that nothing uses */
        delete: operations["deleteStaffBrand"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/charge-rules": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of charge-rules */
        get: operations["listStaffChargeRules"];
        put?: never;
        /** Adds a record to charge-rules */
        post: operations["createStaffChargeRule"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/charge-rules/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One record of charge-rules */
        get: operations["getStaffChargeRule"];
        /** Replaces a record of charge-rules that is still at expectedVersion */
        put: operations["updateStaffChargeRule"];
        post?: never;
        /** Deletes a record of charge-rules that nothing uses */
        delete: operations["deleteStaffChargeRule"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/dealers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of dealers */
        get: operations["listStaffDealers"];
        put?: never;
        /** Adds a record to dealers */
        post: operations["createStaffDealer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/dealers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One record of dealers */
        get: operations["getStaffDealer"];
        /** Replaces a record of dealers that is still at expectedVersion */
        put: operations["updateStaffDealer"];
        post?: never;
        /** Deletes a record of dealers that nothing uses */
        delete: operations["deleteStaffDealer"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/feedback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of feedback */
        get: operations["listStaffFeedback"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/feedback/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One record of feedback */
        get: operations["getStaffFeedback"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of members */
        get: operations["listStaffMembers"];
        put?: never;
        /** Gives a phone number the editor role; it need not have an account */
        post: operations["createStaffMember"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/members/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One record of members */
        get: operations["getStaffMember"];
        put?: never;
        post?: never;
        /** Takes the editor role from anyone but the last editor */
        delete: operations["deleteStaffMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/models": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of models */
        get: operations["listStaffModels"];
        put?: never;
        /** Adds a record to models */
        post: operations["createStaffModel"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/models/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One record of models */
        get: operations["getStaffModel"];
        /** Replaces a record of models that is still at expectedVersion */
        put: operations["updateStaffModel"];
        post?: never;
        /** Deletes a record of models that nothing uses */
        delete: operations["deleteStaffModel"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of reports */
        get: operations["listStaffReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/reports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One record of reports */
        get: operations["getStaffReport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of users */
        get: operations["listStaffUsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/users/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One record of users */
        get: operations["getStaffUser"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/variants": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of variants */
        get: operations["listStaffVariants"];
        put?: never;
        /** Adds a record to variants */
        post: operations["createStaffVariant"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/variants/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One record of variants */
        get: operations["getStaffVariant"];
        /** Replaces a record of variants that is still at expectedVersion */
        put: operations["updateStaffVariant"];
        post?: never;
        /** Deletes a record of variants that nothing uses */
        delete: operations["deleteStaffVariant"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/reports/{id}/remove": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Removes the reported content and closes every open report of it */
        post: operations["removeReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/reports/{id}/dismiss": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Closes a report and keeps the content */
        post: operations["dismissReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/users/{id}/suspend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stops a user's writes and takes down their live listings */
        post: operations["suspendUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/users/{id}/reinstate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ends a suspension; listings that it took down stay rejected */
        post: operations["reinstateUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Counts of what waits for an editor */
        get: operations["getStaffDashboard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The helpline and legal settings as they are stored */
        get: operations["getStaffSettings"];
        /** Replaces the settings if they are still at expectedVersion */
        put: operations["updateStaffSettings"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/feedback/{id}/mark-handled": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Takes feedback off the dashboard */
        post: operations["markHandledFeedback"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/brochures": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stores a PDF brochure of at most 20 MB */
        post: operations["uploadBrochure"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stores a catalogue or article photo of at most 20 MB */
        post: operations["uploadEditorialPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/imports/variants": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Imports every row of a CSV file of variants, or none */
        post: operations["importVariants"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/imports/variants/template": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A CSV file with the variants headings and one example row */
        get: operations["getVariantsTemplate"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/imports/dealers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Imports every row of a CSV file of dealers, or none */
        post: operations["importDealers"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/imports/dealers/template": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A CSV file with the dealers headings and one example row */
        get: operations["getDealersTemplate"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/listings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Listings: the pending queue oldest first, any other newest first */
        get: operations["listStaffListings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/listings/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A listing with its version and its seller's history */
        get: operations["getStaffListing"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/listings/{id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Makes a pending listing live for 60 days */
        post: operations["approveListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/listings/{id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Rejects a pending listing; the seller can edit and resubmit it */
        post: operations["rejectListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/listings/{id}/take-down": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Hides a live, sold or expired listing by rejecting it */
        post: operations["takeDownListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/listings/{id}/map-model": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replaces typed names with a catalogue model; the status is kept */
        post: operations["mapListingModel"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dealer/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The caller's dealerships */
        get: operations["getDealerProfile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dealer/bookings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The bookings at the caller's dealerships, open ones first */
        get: operations["listDealerBookings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dealer/bookings/{id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark a booking at the caller's dealership as confirmed */
        post: operations["confirmDealerBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dealer/bookings/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark a booking at the caller's dealership as cancelled */
        post: operations["cancelDealerBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dealer/bookings/{id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark a booking at the caller's dealership as completed */
        post: operations["completeDealerBooking"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        ListingPage: {
            items: components["schemas"]["ListingSummary"][];
            nextCursor: string | null;
        };
        ListingSummary: {
            /** Format: uuid */
            id: string;
            vehicleType: components["schemas"]["VehicleType"];
            /** Format: uuid */
            modelId: string | null;
            brandName: string;
            modelName: string;
            year: number;
            fuel: components["schemas"]["Fuel"];
            transmission: components["schemas"]["Transmission"];
            kmDriven: number;
            owners: number;
            city: string;
            price: number;
            priceLabel?: components["schemas"]["PriceLabel"];
            coverUrl: string;
            photoCount: number;
            status: components["schemas"]["ListingStatus"];
            /**
             * Format: date-time
             * @description Null until first approved
             */
            postedAt: string | null;
        };
        /** @enum {string} */
        VehicleType: "car" | "bike";
        /** @enum {string} */
        Fuel: "petrol" | "diesel" | "cng" | "electric" | "hybrid";
        /** @enum {string} */
        Transmission: "manual" | "automatic";
        /** @enum {string} */
        PriceLabel: "unusuallyLow" | "good" | "fair" | "high";
        /** @enum {string} */
        ListingStatus: "pending" | "live" | "sold" | "rejected" | "expired";
        ErrorResponse: {
            errorCode: components["schemas"]["ErrorCode"];
            message: string;
            fieldErrors?: {
                [key: string]: components["schemas"]["FieldError"];
            };
            /** @description Set by a CSV import */
            rowErrors?: components["schemas"]["RowError"][];
        };
        /** @enum {string} */
        ErrorCode: "MALFORMED_REQUEST" | "UNAUTHENTICATED" | "FORBIDDEN" | "ACCOUNT_SUSPENDED" | "ENQUIRY_BLOCKED" | "NOT_FOUND" | "ID_CONFLICT" | "VERSION_CONFLICT" | "STATUS_CONFLICT" | "ALREADY_EXISTS" | "RECORD_IN_USE" | "OWN_CONTENT" | "LISTING_UNAVAILABLE" | "MODEL_NOT_LAUNCHED" | "REVIEW_EXISTS" | "BOOKING_LIMIT_REACHED" | "CANCELLATION_CLOSED" | "PAYLOAD_TOO_LARGE" | "VALIDATION_FAILED" | "PHOTO_INVALID" | "OTP_INVALID" | "OTP_EXPIRED" | "RATE_LIMITED" | "INTERNAL_ERROR" | "SERVICE_UNAVAILABLE" | "SMS_UNAVAILABLE";
        FieldError: {
            /** @enum {string} */
            errorCode: "REQUIRED" | "INVALID" | "TOO_SMALL" | "TOO_LARGE" | "NOT_FOUND";
            message: string;
        };
        RowError: {
            /** @description As a spreadsheet numbers it, from 1 */
            rowNumber: number;
            /** @description Null if the whole row is at fault */
            column: string | null;
            message: string;
        };
        /**
         * @default newest
         * @enum {string}
         */
        ListingSort: "newest" | "priceAsc" | "priceDesc" | "kmAsc";
        ListingStatusEntry: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["ListingStatus"];
            price: number;
        };
        ListingDetail: {
            /** Format: uuid */
            id: string;
            vehicleType: components["schemas"]["VehicleType"];
            /** Format: uuid */
            modelId: string | null;
            brandName: string;
            modelName: string;
            year: number;
            fuel: components["schemas"]["Fuel"];
            transmission: components["schemas"]["Transmission"];
            kmDriven: number;
            owners: number;
            city: string;
            price: number;
            priceLabel?: components["schemas"]["PriceLabel"];
            coverUrl: string;
            photoCount: number;
            status: components["schemas"]["ListingStatus"];
            /**
             * Format: date-time
             * @description Null until first approved
             */
            postedAt: string | null;
            views: number;
            rejectionReason: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            expiresAt: string | null;
            /** Format: uuid */
            brandId: string | null;
            /** Format: uuid */
            variantId: string | null;
            variantName: string | null;
            customBrandName: string | null;
            customModelName: string | null;
            description: string;
            photoUrls: string[];
            contactPreference: components["schemas"]["ContactPreference"];
            seller: {
                displayName: string;
                /** Format: date-time */
                memberSince: string;
            };
            priceEstimate?: components["schemas"]["PriceEstimate"];
            isOwner: boolean;
            shareUrl: string;
        };
        /** @enum {string} */
        ContactPreference: "chatOnly" | "chatAndCall";
        /** @description The range holds about 80% of the prices of similar vehicles */
        PriceEstimate: {
            estimatedPrice: number;
            lowerBound: number;
            upperBound: number;
            /** @description Each is from a different seller */
            comparableCount: number;
        };
        OwnListingPage: {
            items: components["schemas"]["OwnListing"][];
            nextCursor: string | null;
        };
        OwnListing: {
            /** Format: uuid */
            id: string;
            vehicleType: components["schemas"]["VehicleType"];
            /** Format: uuid */
            modelId: string | null;
            brandName: string;
            modelName: string;
            year: number;
            fuel: components["schemas"]["Fuel"];
            transmission: components["schemas"]["Transmission"];
            kmDriven: number;
            owners: number;
            city: string;
            price: number;
            priceLabel?: components["schemas"]["PriceLabel"];
            coverUrl: string;
            photoCount: number;
            status: components["schemas"]["ListingStatus"];
            /**
             * Format: date-time
             * @description Null until first approved
             */
            postedAt: string | null;
            views: number;
            enquiryCount: number;
            rejectionReason: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            expiresAt: string | null;
        };
        CreateListingRequest: {
            /** Format: uuid */
            id: string;
            vehicleType: components["schemas"]["VehicleType"];
            /** Format: uuid */
            brandId?: string | null;
            /** Format: uuid */
            modelId?: string | null;
            /** Format: uuid */
            variantId?: string | null;
            customBrandName?: string | null;
            customModelName?: string | null;
            /** @description At most the current year in India */
            year: number;
            fuel: components["schemas"]["Fuel"];
            transmission: components["schemas"]["Transmission"];
            kmDriven: number;
            owners: number;
            city: string;
            price: number;
            description?: string;
            /** @description The first is the cover */
            photoUrls: string[];
            contactPreference?: components["schemas"]["ContactPreference"];
        };
        UpdateListingRequest: {
            vehicleType?: components["schemas"]["VehicleType"];
            /** Format: uuid */
            brandId?: string | null;
            /** Format: uuid */
            modelId?: string | null;
            /** Format: uuid */
            variantId?: string | null;
            customBrandName?: string | null;
            customModelName?: string | null;
            /** @description At most the current year in India */
            year?: number;
            fuel?: components["schemas"]["Fuel"];
            transmission?: components["schemas"]["Transmission"];
            kmDriven?: number;
            owners?: number;
            city?: string;
            price?: number;
            description?: string;
            /** @description The first is the cover */
            photoUrls?: string[];
            contactPreference?: components["schemas"]["ContactPreference"];
        };
        Home: {
            /** @description The newest articles */
            featuredArticles: components["schemas"]["ArticleSummary"][];
            trendingModels: components["schemas"]["ModelSummary"][];
            upcomingModels: components["schemas"]["ModelSummary"][];
            /** @description The articles that follow featuredArticles */
            latestArticles: components["schemas"]["ArticleSummary"][];
        };
        ArticleSummary: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["ArticleKind"];
            title: string;
            heroUrl: string;
            readingMinutes: number;
            /** Format: date-time */
            publishedAt: string;
        };
        /** @enum {string} */
        ArticleKind: "news" | "review" | "launch";
        ModelSummary: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            brandId: string;
            brandName: string;
            name: string;
            vehicleType: components["schemas"]["VehicleType"];
            bodyType: components["schemas"]["BodyType"];
            status: components["schemas"]["ModelStatus"];
            /** Format: date */
            expectedLaunch: string | null;
            priceMin: number | null;
            priceMax: number | null;
            editorRating: number | null;
            coverUrl: string | null;
            fuels: components["schemas"]["Fuel"][];
            maxMileageKmpl: number | null;
            maxRangeKm: number | null;
        };
        /** @enum {string} */
        BodyType: "hatchback" | "sedan" | "suv" | "muv" | "coupe" | "pickup" | "commuter" | "sports" | "street" | "cruiser" | "adventure" | "scooter";
        /** @enum {string} */
        ModelStatus: "launched" | "upcoming" | "discontinued";
        SearchResults: {
            models: components["schemas"]["ModelSummary"][];
            listings: components["schemas"]["ListingSummary"][];
            articles: components["schemas"]["ArticleSummary"][];
        };
        Brand: {
            /** Format: uuid */
            id: string;
            name: string;
            vehicleType: components["schemas"]["VehicleType"];
            logoUrl: string | null;
        };
        ModelDetail: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            brandId: string;
            brandName: string;
            name: string;
            vehicleType: components["schemas"]["VehicleType"];
            bodyType: components["schemas"]["BodyType"];
            status: components["schemas"]["ModelStatus"];
            /** Format: date */
            expectedLaunch: string | null;
            priceMin: number | null;
            priceMax: number | null;
            editorRating: number | null;
            coverUrl: string | null;
            fuels: components["schemas"]["Fuel"][];
            maxMileageKmpl: number | null;
            maxRangeKm: number | null;
            editorVerdict: string | null;
            pros: string[];
            cons: string[];
            brochureUrl: string | null;
            shareUrl: string;
            /** Format: date-time */
            updatedAt: string;
            variants: components["schemas"]["Variant"][];
            colours: components["schemas"]["Colour"][];
            photos: components["schemas"]["Photo"][];
            reviewSummary: components["schemas"]["ReviewSummary"];
            similarModels: components["schemas"]["ModelSummary"][];
        };
        Variant: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            modelId: string;
            name: string;
            fuel: components["schemas"]["Fuel"];
            transmission: components["schemas"]["Transmission"];
            exShowroomPrice: number;
            engineCc: number | null;
            motorKw: number | null;
            lengthMm: number | null;
            seatCount: number | null;
            mileageKmpl: number | null;
            rangeKm: number | null;
            specs: {
                [key: string]: {
                    label: string;
                    value: string;
                    unit: string;
                }[];
            };
        };
        Colour: {
            /** Format: uuid */
            id: string;
            name: string;
            hex: string;
            photoUrl: string | null;
        };
        Photo: {
            /** Format: uuid */
            id: string;
            url: string;
            width: number;
            height: number;
            order: number;
            credit: string | null;
        };
        ReviewSummary: {
            reviewCount: number;
            averageStars: number | null;
            /** @description Review counts for 1 to 5 stars */
            starCounts: number[];
        };
        VariantWithModel: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            modelId: string;
            name: string;
            fuel: components["schemas"]["Fuel"];
            transmission: components["schemas"]["Transmission"];
            exShowroomPrice: number;
            engineCc: number | null;
            motorKw: number | null;
            lengthMm: number | null;
            seatCount: number | null;
            mileageKmpl: number | null;
            rangeKm: number | null;
            specs: {
                [key: string]: {
                    label: string;
                    value: string;
                    unit: string;
                }[];
            };
            model: components["schemas"]["ModelSummary"];
        };
        ArticleDetail: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["ArticleKind"];
            title: string;
            heroUrl: string;
            readingMinutes: number;
            /** Format: date-time */
            publishedAt: string;
            /** @description Sanitized HTML whose image sources are relative paths */
            bodyHtml: string;
            /** @description The media URLs of the images in bodyHtml */
            imageUrls: string[];
            modelIds: string[];
            relatedModels: components["schemas"]["ModelSummary"][];
            shareUrl: string;
            /** Format: date-time */
            updatedAt: string;
        };
        PriceEstimateResponse: {
            priceEstimate?: components["schemas"]["PriceEstimate"];
        };
        PriceQuote: {
            /** Format: uuid */
            variantId: string;
            city: string;
            stateCode: string;
            exShowroom: number;
            rto: number | null;
            insurance: number | null;
            other: number | null;
            onRoad: number | null;
            /** @description Set only if onRoad is null */
            onRoadRange: {
                min: number;
                max: number;
                /** @enum {string} */
                reason: "missingTaxRule" | "missingSpecs";
            } | null;
            /** @description The amounts sum to onRoad */
            lineItems: components["schemas"]["QuoteLineItem"][];
            /**
             * Format: date
             * @description The earliest check date among the rules applied
             */
            checkedOn: string | null;
        };
        QuoteLineItem: {
            /** @enum {string} */
            chargeType: "exShowroom" | "roadTax" | "cess" | "stateFee" | "parkingFee" | "registration" | "smartCard" | "numberPlate" | "hypothecation" | "tcs" | "fastag" | "insurance";
            /** @description Null without a rule or a specification that the line needs */
            amount: number | null;
            /** @description Set when the amount is exactly this percentage of its base */
            rate: {
                percent: number;
                /** @enum {string} */
                base: "exShowroomPrice" | "preGstPrice" | "insuredValue" | "roadTax" | "premium";
            } | null;
            isApproximate: boolean;
        };
        Review: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            modelId: string;
            stars: number;
            text: string;
            displayName: string;
            isOwn: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        OwnReview: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            modelId: string;
            stars: number;
            text: string;
            displayName: string;
            isOwn: boolean;
            /** Format: date-time */
            createdAt: string;
            modelName: string;
            brandName: string;
            coverUrl: string | null;
        };
        ReviewInput: {
            stars: number;
            text: string;
        };
        City: {
            id: string;
            name: string;
            stateCode: string;
            stateName: string;
            lat: number;
            lng: number;
        };
        DealerPage: {
            items: components["schemas"]["Dealer"][];
            nextCursor: string | null;
            /** @description If `city` has no matching dealer, the nearest city that has */
            nearestCity: string | null;
        };
        Dealer: {
            /** Format: uuid */
            id: string;
            name: string;
            brandIds: string[];
            brandNames: string[];
            vehicleType: components["schemas"]["VehicleType"];
            lat: number;
            lng: number;
            addressText: string;
            city: string;
            phone: string;
            hours: string;
            verified: boolean;
        };
        DealerPin: {
            /** Format: uuid */
            id: string;
            name: string;
            lat: number;
            lng: number;
        };
        CreatedBooking: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["BookingStatus"];
            /** Format: date */
            date: string;
            slot: components["schemas"]["BookingSlot"];
            /** @description Null after an account deletion */
            name: string | null;
            /** @description Null after an account deletion */
            phone: string | null;
            /** Format: uuid */
            variantId: string;
            variantName: string;
            /** @enum {string} */
            fuel: "petrol" | "diesel" | "cng" | "electric" | "hybrid";
            /** Format: uuid */
            modelId: string;
            modelName: string;
            brandName: string;
            coverUrl: string | null;
            /** Format: uuid */
            dealerId: string;
            dealer: components["schemas"]["Dealer"];
            /** Format: date-time */
            createdAt: string;
            /** @description For a guest's booking: the value of `X-Booking-Token` */
            bookingToken?: string;
        };
        /** @enum {string} */
        BookingStatus: "requested" | "confirmed" | "cancelled" | "completed";
        /** @enum {string} */
        BookingSlot: "morning" | "afternoon" | "evening";
        CreateBookingRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            variantId: string;
            /** Format: uuid */
            dealerId: string;
            /**
             * Format: date
             * @description From tomorrow to 30 days ahead, in India
             */
            date: string;
            slot: components["schemas"]["BookingSlot"];
            name: string;
            phone: string;
        };
        BookingPage: {
            items: components["schemas"]["Booking"][];
            nextCursor: string | null;
        };
        Booking: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["BookingStatus"];
            /** Format: date */
            date: string;
            slot: components["schemas"]["BookingSlot"];
            /** @description Null after an account deletion */
            name: string | null;
            /** @description Null after an account deletion */
            phone: string | null;
            /** Format: uuid */
            variantId: string;
            variantName: string;
            /** @enum {string} */
            fuel: "petrol" | "diesel" | "cng" | "electric" | "hybrid";
            /** Format: uuid */
            modelId: string;
            modelName: string;
            brandName: string;
            coverUrl: string | null;
            /** Format: uuid */
            dealerId: string;
            dealer: components["schemas"]["Dealer"];
            /** Format: date-time */
            createdAt: string;
        };
        LookUpBookingsRequest: {
            bookingTokens: string[];
        };
        OtpDelivery: {
            resendDelaySeconds: number;
        };
        OtpRequest: {
            phone: string;
        };
        SignInResult: {
            accessToken: string;
            refreshToken: string;
            user: components["schemas"]["User"];
        };
        User: {
            /** Format: uuid */
            id: string;
            phone: string;
            phoneVerified: boolean;
            /** @description Empty until the user chooses one */
            displayName: string;
            city: string | null;
            /** @enum {string} */
            role: "user" | "editor";
            /** Format: date-time */
            createdAt: string;
        };
        OtpVerification: {
            phone: string;
            code: string;
        };
        Tokens: {
            accessToken: string;
            refreshToken: string;
        };
        RefreshRequest: {
            refreshToken: string;
        };
        LogoutRequest: {
            refreshToken?: string;
        };
        ProfileUpdate: {
            displayName?: string;
            city?: string | null;
        };
        UploadedPhoto: {
            url: string;
            width: number;
            height: number;
        };
        UnreadCount: {
            unreadCount: number;
        };
        EnquiryPage: {
            items: components["schemas"]["Enquiry"][];
            nextCursor: string | null;
        };
        Enquiry: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            listingId: string | null;
            /** Format: uuid */
            dealerId: string | null;
            side: components["schemas"]["EnquirySide"];
            otherPartyName: string;
            listing: components["schemas"]["EnquiryListing"] | null;
            dealer: {
                /** Format: uuid */
                id: string;
                name: string;
                addressText: string;
            } | null;
            lastMessage: components["schemas"]["Message"] | null;
            /** Format: date-time */
            lastMessageAt: string;
            unreadCount: number;
            isBlockedByCaller: boolean;
            isBlockedByOtherParty: boolean;
        };
        /** @enum {string} */
        EnquirySide: "buyer" | "seller";
        /** @description Content that awaits moderation is null for the buyer */
        EnquiryListing: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["ListingStatus"];
            title: string | null;
            price: number | null;
            coverUrl: string | null;
        };
        Message: {
            /** Format: uuid */
            id: string;
            /** @description Increases within an enquiry */
            sequence: number;
            senderSide: components["schemas"]["EnquirySide"];
            message: string;
            /** @description A moderator removed it, and `message` is empty */
            isRemoved: boolean;
            /** Format: date-time */
            createdAt: string;
            /**
             * @description Set only for the recipient
             * @enum {string|null}
             */
            fraudSignal: "otp" | "armyTransfer" | "advancePayment" | "qrCode" | "upiPayment" | null;
        };
        EnquiryLookup: {
            /** Format: uuid */
            enquiryId: string | null;
            subject: components["schemas"]["EnquirySubject"];
            /** @description The enquiry's first page, which saves a second request */
            messagePage: components["schemas"]["MessagePage"] | null;
        };
        EnquirySubject: {
            otherPartyName: string;
            listing: components["schemas"]["EnquiryListing"] | null;
            dealer: {
                /** Format: uuid */
                id: string;
                name: string;
                addressText: string;
            } | null;
        };
        MessagePage: {
            items: components["schemas"]["Message"][];
            nextCursor: string | null;
            enquiry: components["schemas"]["Enquiry"];
            /** @description For the buyer of a dealer or of a chatAndCall listing */
            sellerPhone: string | null;
        };
        EnquiryInput: {
            /** Format: uuid */
            listingId?: string;
            /** Format: uuid */
            dealerId?: string;
            /** Format: uuid */
            messageId: string;
            message: string;
        };
        MessageInput: {
            /** Format: uuid */
            messageId: string;
            message: string;
        };
        ReadMarkerInput: {
            sequence?: number;
        };
        ReportInput: {
            /** @enum {string} */
            targetType: "listing" | "review" | "message";
            /** Format: uuid */
            targetId: string;
            /** @enum {string} */
            reason: "fraud" | "incorrect" | "offensive" | "spam" | "other";
            comment?: string;
        };
        LiveEvent: {
            /** @enum {string} */
            type: "listing" | "enquiry" | "booking" | "article";
            /** Format: uuid */
            id: string;
        } | {
            /** @enum {string} */
            type: "resync";
        };
        AppSettings: {
            helplinePhone: string | null;
            helplineHours: string | null;
            messagingPhone: string | null;
            grievanceContact: string | null;
            /** @description Plain text. Each line is a paragraph, or a heading if it starts with "# " */
            disclaimer: string;
            /** @description Plain text. Each line is a paragraph, or a heading if it starts with "# " */
            terms: string;
            /** @description Plain text. Each line is a paragraph, or a heading if it starts with "# " */
            privacy: string;
            /** @description Plain text. Each line is a paragraph, or a heading if it starts with "# " */
            disclaimerHindi: string;
            /** @description Plain text. Each line is a paragraph, or a heading if it starts with "# " */
            termsHindi: string;
            /** @description Plain text. Each line is a paragraph, or a heading if it starts with "# " */
            privacyHindi: string;
        };
        FeedbackInput: {
            text: string;
            appVersion: string;
        };
        StaffArticle: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["ArticleKind"];
            title: string;
            heroUrl: string;
            readingMinutes: number;
            /** Format: date-time */
            publishedAt: string | null;
            /** @description Image sources are media URLs */
            bodyHtml: string;
            modelIds: string[];
            status: components["schemas"]["ArticleStatus"];
            /** Format: date-time */
            updatedAt: string;
            version: number;
        };
        /** @enum {string} */
        ArticleStatus: "draft" | "scheduled" | "published";
        StaffAuditEntry: {
            /** Format: uuid */
            id: string;
            /**
             * Format: uuid
             * @description Null if the account is deleted
             */
            actorId: string | null;
            actorName: string | null;
            actorMaskedPhone: string | null;
            action: string;
            resource: string;
            recordId: string;
            recordLabel: string;
            changes: {
                [key: string]: {
                    from?: unknown;
                    to?: unknown;
                };
            };
            /** Format: date-time */
            createdAt: string;
        };
        StaffBooking: {
            /** Format: uuid */
            id: string;
            /** Format: date */
            date: string;
            /** @enum {string} */
            slot: "morning" | "afternoon" | "evening";
            /** @enum {string} */
            status: "requested" | "confirmed" | "cancelled" | "completed";
            isUnanswered: boolean;
            name: string | null;
            maskedPhone: string | null;
            brandName: string;
            modelName: string;
            variantName: string;
            /** Format: uuid */
            dealerId: string;
            dealerName: string;
            dealerPhone: string;
            /** Format: date-time */
            createdAt: string;
        };
        StaffBrand: {
            /** Format: uuid */
            id: string;
            name: string;
            vehicleType: components["schemas"]["VehicleType"];
            logoUrl: string | null;
            version: number;
        };
        StaffChargeRule: {
            /** @enum {string} */
            chargeType: "roadTax" | "cess" | "stateFee" | "parkingFee" | "registration" | "smartCard" | "numberPlate" | "hypothecation" | "tcs" | "fastag" | "ownDamage" | "thirdParty" | "insuranceGst";
            /**
             * @description Null applies to every state
             * @default null
             */
            stateCode?: string | null;
            /**
             * @default null
             * @enum {string|null}
             */
            insuranceZone?: "A" | "B" | null;
            vehicleType: components["schemas"]["VehicleType"];
            fuels: components["schemas"]["Fuel"][];
            /**
             * @default exShowroomPrice
             * @enum {string}
             */
            bandMeasure?: "exShowroomPrice" | "engineCc" | "motorKw";
            /**
             * @description Exclusive
             * @default null
             */
            lowerBound?: number | null;
            /**
             * @description Inclusive
             * @default null
             */
            upperBound?: number | null;
            /** @default 0 */
            ratePercent?: number;
            /**
             * @default exShowroomPrice
             * @enum {string}
             */
            rateBase?: "exShowroomPrice" | "preGstPrice" | "insuredValue" | "roadTax" | "premium";
            /** @default 0 */
            flatAmount?: number;
            /** @default null */
            minAmount?: number | null;
            /** @default null */
            maxAmount?: number | null;
            /**
             * Format: date
             * @default null
             */
            effectiveFrom?: string | null;
            /**
             * Format: date
             * @default null
             */
            effectiveTo?: string | null;
            source: string;
            /** @enum {string} */
            confidence: "sourced" | "derived" | "secondHand" | "unverified";
            /** Format: date */
            checkedOn: string;
            /** Format: uuid */
            id: string;
            version: number;
        };
        StaffDealer: {
            /** Format: uuid */
            id: string;
            name: string;
            brandIds: string[];
            brandNames: string[];
            vehicleType: components["schemas"]["VehicleType"];
            lat: number;
            lng: number;
            addressText: string;
            city: string;
            phone: string;
            hours: string;
            verified: boolean;
            cityName: string;
            loginPhone: string | null;
            version: number;
        };
        StaffFeedback: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string | null;
            userName: string | null;
            text: string;
            appVersion: string;
            isHandled: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        StaffMember: {
            /** Format: uuid */
            id: string;
            displayName: string;
            phone: string;
        };
        StaffModel: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            brandId: string;
            brandName: string;
            name: string;
            vehicleType: components["schemas"]["VehicleType"];
            bodyType: components["schemas"]["BodyType"];
            status: components["schemas"]["ModelStatus"];
            /** Format: date */
            expectedLaunch: string | null;
            priceMin: number | null;
            priceMax: number | null;
            editorRating: number | null;
            coverUrl: string | null;
            fuels: components["schemas"]["Fuel"][];
            maxMileageKmpl: number | null;
            maxRangeKm: number | null;
            expectedPriceMin: number | null;
            expectedPriceMax: number | null;
            editorVerdict: string | null;
            pros: string[];
            cons: string[];
            brochureUrl: string | null;
            photos: {
                url: string;
                width: number;
                height: number;
                credit: string | null;
            }[];
            colours: {
                name: string;
                hex: string;
                photoUrl: string | null;
            }[];
            variantCount: number;
            /** Format: date-time */
            updatedAt: string;
            version: number;
        };
        StaffReport: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            status: "open" | "removed" | "dismissed";
            /** @enum {string} */
            reason: "fraud" | "incorrect" | "offensive" | "spam" | "other";
            comment: string;
            /** Format: uuid */
            reporterId: string;
            reporterName: string;
            /** @enum {string} */
            targetType: "listing" | "review" | "message";
            /** Format: uuid */
            targetId: string;
            /** @description As it was when it was reported */
            targetText: string;
            targetPhotoUrls: string[];
            isTargetDeleted: boolean;
            /**
             * Format: uuid
             * @description Null for a dealer's message
             */
            authorId: string | null;
            authorName: string | null;
            isAuthorSuspended: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        StaffUser: {
            /** Format: uuid */
            id: string;
            displayName: string;
            maskedPhone: string;
            /** @enum {string} */
            role: "user" | "editor";
            isSuspended: boolean;
            listingCount: number;
            /** @description Reports that were not dismissed */
            reportCount: number;
            /** Format: date-time */
            createdAt: string;
        };
        StaffVariant: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            modelId: string;
            name: string;
            fuel: components["schemas"]["Fuel"];
            transmission: components["schemas"]["Transmission"];
            exShowroomPrice: number;
            engineCc: number | null;
            motorKw: number | null;
            lengthMm: number | null;
            seatCount: number | null;
            mileageKmpl: number | null;
            rangeKm: number | null;
            specs: {
                [key: string]: {
                    label: string;
                    value: string;
                    unit: string;
                }[];
            };
            brandName: string;
            modelName: string;
            version: number;
        };
        CreateArticleRequest: {
            kind: components["schemas"]["ArticleKind"];
            title: string;
            bodyHtml: string;
            heroUrl: string;
            /** @default [] */
            modelIds?: string[];
            /**
             * Format: date-time
             * @description Null for a draft; in the future for a scheduled article
             * @default null
             */
            publishedAt?: string | null;
        };
        UpdateArticleRequest: {
            kind: components["schemas"]["ArticleKind"];
            title: string;
            bodyHtml: string;
            heroUrl: string;
            /** @default [] */
            modelIds?: string[];
            /**
             * Format: date-time
             * @description Null for a draft; in the future for a scheduled article
             * @default null
             */
            publishedAt?: string | null;
            /** @description The `version` that the editor saw */
            expectedVersion: number;
        };
        CreateBrandRequest: {
            name: string;
            vehicleType: components["schemas"]["VehicleType"];
            /** @default null */
            logoUrl?: string | null;
        };
        UpdateBrandRequest: {
            name: string;
            vehicleType: components["schemas"]["VehicleType"];
            /** @default null */
            logoUrl?: string | null;
            /** @description The `version` that the editor saw */
            expectedVersion: number;
        };
        CreateChargeRuleRequest: {
            /** @enum {string} */
            chargeType: "roadTax" | "cess" | "stateFee" | "parkingFee" | "registration" | "smartCard" | "numberPlate" | "hypothecation" | "tcs" | "fastag" | "ownDamage" | "thirdParty" | "insuranceGst";
            /**
             * @description Null applies to every state
             * @default null
             */
            stateCode?: string | null;
            /**
             * @default null
             * @enum {string|null}
             */
            insuranceZone?: "A" | "B" | null;
            vehicleType: components["schemas"]["VehicleType"];
            fuels: components["schemas"]["Fuel"][];
            /**
             * @default exShowroomPrice
             * @enum {string}
             */
            bandMeasure?: "exShowroomPrice" | "engineCc" | "motorKw";
            /**
             * @description Exclusive
             * @default null
             */
            lowerBound?: number | null;
            /**
             * @description Inclusive
             * @default null
             */
            upperBound?: number | null;
            /** @default 0 */
            ratePercent?: number;
            /**
             * @default exShowroomPrice
             * @enum {string}
             */
            rateBase?: "exShowroomPrice" | "preGstPrice" | "insuredValue" | "roadTax" | "premium";
            /** @default 0 */
            flatAmount?: number;
            /** @default null */
            minAmount?: number | null;
            /** @default null */
            maxAmount?: number | null;
            /**
             * Format: date
             * @default null
             */
            effectiveFrom?: string | null;
            /**
             * Format: date
             * @default null
             */
            effectiveTo?: string | null;
            source: string;
            /** @enum {string} */
            confidence: "sourced" | "derived" | "secondHand" | "unverified";
            /** Format: date */
            checkedOn: string;
        };
        UpdateChargeRuleRequest: {
            /** @enum {string} */
            chargeType: "roadTax" | "cess" | "stateFee" | "parkingFee" | "registration" | "smartCard" | "numberPlate" | "hypothecation" | "tcs" | "fastag" | "ownDamage" | "thirdParty" | "insuranceGst";
            /**
             * @description Null applies to every state
             * @default null
             */
            stateCode?: string | null;
            /**
             * @default null
             * @enum {string|null}
             */
            insuranceZone?: "A" | "B" | null;
            vehicleType: components["schemas"]["VehicleType"];
            fuels: components["schemas"]["Fuel"][];
            /**
             * @default exShowroomPrice
             * @enum {string}
             */
            bandMeasure?: "exShowroomPrice" | "engineCc" | "motorKw";
            /**
             * @description Exclusive
             * @default null
             */
            lowerBound?: number | null;
            /**
             * @description Inclusive
             * @default null
             */
            upperBound?: number | null;
            /** @default 0 */
            ratePercent?: number;
            /**
             * @default exShowroomPrice
             * @enum {string}
             */
            rateBase?: "exShowroomPrice" | "preGstPrice" | "insuredValue" | "roadTax" | "premium";
            /** @default 0 */
            flatAmount?: number;
            /** @default null */
            minAmount?: number | null;
            /** @default null */
            maxAmount?: number | null;
            /**
             * Format: date
             * @default null
             */
            effectiveFrom?: string | null;
            /**
             * Format: date
             * @default null
             */
            effectiveTo?: string | null;
            source: string;
            /** @enum {string} */
            confidence: "sourced" | "derived" | "secondHand" | "unverified";
            /** Format: date */
            checkedOn: string;
            /** @description The `version` that the editor saw */
            expectedVersion: number;
        };
        CreateDealerRequest: {
            name: string;
            brandIds: string[];
            vehicleType: components["schemas"]["VehicleType"];
            lat: number;
            lng: number;
            addressText: string;
            city: string;
            phone: string;
            /** @default null */
            loginPhone?: string | null;
            hours: string;
            /** @default false */
            verified?: boolean;
        };
        UpdateDealerRequest: {
            name: string;
            brandIds: string[];
            vehicleType: components["schemas"]["VehicleType"];
            lat: number;
            lng: number;
            addressText: string;
            city: string;
            phone: string;
            /** @default null */
            loginPhone?: string | null;
            hours: string;
            /** @default false */
            verified?: boolean;
            /** @description The `version` that the editor saw */
            expectedVersion: number;
        };
        CreateModelRequest: {
            /**
             * Format: uuid
             * @description Also decides the vehicle type
             */
            brandId: string;
            name: string;
            bodyType: components["schemas"]["BodyType"];
            status: components["schemas"]["ModelStatus"];
            /**
             * Format: date
             * @default null
             */
            expectedLaunch?: string | null;
            /** @default null */
            expectedPriceMin?: number | null;
            /** @default null */
            expectedPriceMax?: number | null;
            /** @default null */
            editorRating?: number | null;
            /** @default null */
            editorVerdict?: string | null;
            /** @default [] */
            pros?: string[];
            /** @default [] */
            cons?: string[];
            /** @default null */
            brochureUrl?: string | null;
            /**
             * @description In display order; the first is the cover
             * @default []
             */
            photos?: {
                url: string;
                width: number;
                height: number;
                /** @default null */
                credit?: string | null;
            }[];
            /** @default [] */
            colours?: {
                name: string;
                hex: string;
                /** @default null */
                photoUrl?: string | null;
            }[];
        };
        UpdateModelRequest: {
            /**
             * Format: uuid
             * @description Also decides the vehicle type
             */
            brandId: string;
            name: string;
            bodyType: components["schemas"]["BodyType"];
            status: components["schemas"]["ModelStatus"];
            /**
             * Format: date
             * @default null
             */
            expectedLaunch?: string | null;
            /** @default null */
            expectedPriceMin?: number | null;
            /** @default null */
            expectedPriceMax?: number | null;
            /** @default null */
            editorRating?: number | null;
            /** @default null */
            editorVerdict?: string | null;
            /** @default [] */
            pros?: string[];
            /** @default [] */
            cons?: string[];
            /** @default null */
            brochureUrl?: string | null;
            /**
             * @description In display order; the first is the cover
             * @default []
             */
            photos?: {
                url: string;
                width: number;
                height: number;
                /** @default null */
                credit?: string | null;
            }[];
            /** @default [] */
            colours?: {
                name: string;
                hex: string;
                /** @default null */
                photoUrl?: string | null;
            }[];
            /** @description The `version` that the editor saw */
            expectedVersion: number;
        };
        CreateVariantRequest: {
            /** Format: uuid */
            modelId: string;
            name: string;
            fuel: components["schemas"]["Fuel"];
            transmission: components["schemas"]["Transmission"];
            exShowroomPrice: number;
            /** @default null */
            engineCc?: number | null;
            /** @default null */
            motorKw?: number | null;
            /** @default null */
            lengthMm?: number | null;
            /** @default null */
            seatCount?: number | null;
            /** @default null */
            mileageKmpl?: number | null;
            /** @default null */
            rangeKm?: number | null;
            /**
             * @description By group, in display order
             * @default {}
             */
            specs?: {
                [key: string]: {
                    label: string;
                    value: string;
                    /** @default  */
                    unit?: string;
                }[];
            };
        };
        UpdateVariantRequest: {
            /** Format: uuid */
            modelId: string;
            name: string;
            fuel: components["schemas"]["Fuel"];
            transmission: components["schemas"]["Transmission"];
            exShowroomPrice: number;
            /** @default null */
            engineCc?: number | null;
            /** @default null */
            motorKw?: number | null;
            /** @default null */
            lengthMm?: number | null;
            /** @default null */
            seatCount?: number | null;
            /** @default null */
            mileageKmpl?: number | null;
            /** @default null */
            rangeKm?: number | null;
            /**
             * @description By group, in display order
             * @default {}
             */
            specs?: {
                [key: string]: {
                    label: string;
                    value: string;
                    /** @default  */
                    unit?: string;
                }[];
            };
            /** @description The `version` that the editor saw */
            expectedVersion: number;
        };
        CreateMemberRequest: {
            phone: string;
        };
        StaffDashboard: {
            pendingListingCount: number;
            openReportCount: number;
            unansweredBookingCount: number;
            unhandledFeedbackCount: number;
        };
        StaffSettings: {
            helplinePhone: string | null;
            helplineHours: string | null;
            messagingPhone: string | null;
            grievanceContact: string | null;
            disclaimer: string | null;
            terms: string | null;
            privacy: string | null;
            disclaimerHindi: string | null;
            termsHindi: string | null;
            privacyHindi: string | null;
            version: number;
            /** @description What the app shows in place of a null legal text */
            defaultTexts: {
                en: {
                    disclaimer: string;
                    terms: string;
                    privacy: string;
                };
                hi: {
                    disclaimer: string;
                    terms: string;
                    privacy: string;
                };
            };
        };
        UpdateSettingsRequest: {
            /** @default null */
            helplinePhone?: string | null;
            /** @default null */
            helplineHours?: string | null;
            /** @default null */
            messagingPhone?: string | null;
            /** @default null */
            grievanceContact?: string | null;
            /** @default null */
            disclaimer?: string | null;
            /** @default null */
            terms?: string | null;
            /** @default null */
            privacy?: string | null;
            /** @default null */
            disclaimerHindi?: string | null;
            /** @default null */
            termsHindi?: string | null;
            /** @default null */
            privacyHindi?: string | null;
            /** @description The `version` that the editor saw */
            expectedVersion: number;
        };
        UploadedBrochure: {
            url: string;
        };
        ImportResult: {
            isDryRun: boolean;
            rowCount: number;
            createdCount: number;
            updatedCount: number;
            unchangedCount: number;
            /** @description The first 1000 */
            changes: components["schemas"]["ImportChange"][];
            ignoredColumns: string[];
        };
        ImportChange: {
            rowNumber: number;
            /** @enum {string} */
            action: "create" | "update";
            /** @enum {string} */
            recordType: "brand" | "model" | "variant" | "dealer";
            label: string;
            /** @description Empty for a new record */
            fields: {
                /** @description The column heading */
                name: string;
                from: string | null;
                to: string;
            }[];
        };
        StaffListingSummary: {
            /** Format: uuid */
            id: string;
            vehicleType: components["schemas"]["VehicleType"];
            /** Format: uuid */
            modelId: string | null;
            brandName: string;
            modelName: string;
            year: number;
            fuel: components["schemas"]["Fuel"];
            transmission: components["schemas"]["Transmission"];
            kmDriven: number;
            owners: number;
            city: string;
            price: number;
            priceLabel?: components["schemas"]["PriceLabel"];
            coverUrl: string;
            photoCount: number;
            status: components["schemas"]["ListingStatus"];
            /**
             * Format: date-time
             * @description Null until first approved
             */
            postedAt: string | null;
            version: number;
            /** Format: date-time */
            submittedAt: string;
            rejectionReason: string | null;
            /** Format: uuid */
            sellerId: string;
            sellerName: string;
        };
        StaffListing: {
            /** Format: uuid */
            id: string;
            vehicleType: components["schemas"]["VehicleType"];
            /** Format: uuid */
            modelId: string | null;
            brandName: string;
            modelName: string;
            year: number;
            fuel: components["schemas"]["Fuel"];
            transmission: components["schemas"]["Transmission"];
            kmDriven: number;
            owners: number;
            city: string;
            price: number;
            priceLabel?: components["schemas"]["PriceLabel"];
            coverUrl: string;
            photoCount: number;
            status: components["schemas"]["ListingStatus"];
            /**
             * Format: date-time
             * @description Null until first approved
             */
            postedAt: string | null;
            views: number;
            rejectionReason: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            expiresAt: string | null;
            /** Format: uuid */
            brandId: string | null;
            /** Format: uuid */
            variantId: string | null;
            variantName: string | null;
            customBrandName: string | null;
            customModelName: string | null;
            description: string;
            photoUrls: string[];
            contactPreference: components["schemas"]["ContactPreference"];
            seller: {
                displayName: string;
                /** Format: date-time */
                memberSince: string;
            };
            priceEstimate?: components["schemas"]["PriceEstimate"];
            isOwner: boolean;
            shareUrl: string;
            version: number;
            /** Format: date-time */
            submittedAt: string;
            /** Format: uuid */
            sellerId: string;
            sellerName: string;
            sellerHistory: {
                isSuspended: boolean;
                listingCount: number;
                /** @description Reports that were not dismissed */
                reportCount: number;
                /** @description The most recent ones */
                otherListings: components["schemas"]["StaffListingSummary"][];
            };
            flags: components["schemas"]["ModerationFlag"][];
            reusedPhotos: {
                url: string;
                otherSellerPhotoUrl: string;
            }[];
        };
        /** @enum {string} */
        ModerationFlag: "phoneNumberInDescription" | "unusuallyLowPrice" | "reusedPhoto";
        ApproveListingRequest: {
            /** @description The `version` that the editor saw */
            expectedVersion: number;
        };
        RejectListingRequest: {
            /** @description The `version` that the editor saw */
            expectedVersion: number;
            /** @description Shown to the seller */
            reason: string;
        };
        TakeDownListingRequest: {
            /** @description Shown to the seller */
            reason: string;
        };
        MapListingModelRequest: {
            /** @description The `version` that the editor saw */
            expectedVersion: number;
            /** Format: uuid */
            modelId: string;
        };
        DealerProfile: {
            dealers: components["schemas"]["Dealer"][];
        };
        DealerBookingPage: {
            items: components["schemas"]["DealerBooking"][];
            totalCount: number;
        };
        DealerBooking: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["BookingStatus"];
            /** Format: date */
            date: string;
            slot: components["schemas"]["BookingSlot"];
            /** @description Null after an account deletion */
            name: string | null;
            /** @description Null after an account deletion */
            phone: string | null;
            /** Format: uuid */
            variantId: string;
            variantName: string;
            /** @enum {string} */
            fuel: "petrol" | "diesel" | "cng" | "electric" | "hybrid";
            /** Format: uuid */
            modelId: string;
            modelName: string;
            brandName: string;
            coverUrl: string | null;
            /** Format: uuid */
            dealerId: string;
            dealer: components["schemas"]["Dealer"];
            /** Format: date-time */
            createdAt: string;
            availableActions: ("confirm" | "cancel" | "complete")[];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    listListings: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                vehicleType?: components["schemas"]["VehicleType"];
                city?: string;
                brandId?: string;
                modelId?: string;
                fuel?: components["schemas"]["Fuel"];
                transmission?: components["schemas"]["Transmission"];
                priceMin?: number | null;
                priceMax?: number | null;
                yearMin?: number | null;
                yearMax?: number | null;
                kmMax?: number | null;
                sort?: components["schemas"]["ListingSort"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createListing: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateListingRequest"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listListingStatuses: {
        parameters: {
            query: {
                ids: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ListingStatusEntry"][];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateListingRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listOwnListings: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnListingPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    markListingSold: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    renewListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ListingDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getHome: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Home"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    searchContent: {
        parameters: {
            query: {
                q: string;
                /** @description Listings in this city come first */
                city?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SearchResults"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listBrands: {
        parameters: {
            query?: {
                vehicleType?: components["schemas"]["VehicleType"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Brand"][];
                        nextCursor: null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listModels: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                vehicleType?: components["schemas"]["VehicleType"];
                ids?: string[];
                brandId?: string[];
                bodyType?: components["schemas"]["BodyType"][];
                fuel?: components["schemas"]["Fuel"][];
                priceMin?: number | null;
                priceMax?: number | null;
                status?: components["schemas"]["ModelStatus"][];
                sort?: "popular" | "priceAsc" | "priceDesc" | "rating" | "launchDate";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ModelSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getModel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ModelDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listVariants: {
        parameters: {
            query: {
                ids: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["VariantWithModel"][];
                        nextCursor: null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getMediaFile: {
        parameters: {
            query?: {
                width?: number;
            };
            header?: never;
            path: {
                collection: "editorial" | "listings" | "brochures";
                fileName: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listArticles: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                kind?: components["schemas"]["ArticleKind"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ArticleSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getArticle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ArticleDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPriceEstimate: {
        parameters: {
            query: {
                year: number;
                kmDriven?: number | null;
                owners: number;
                fuel: components["schemas"]["Fuel"];
                transmission: components["schemas"]["Transmission"];
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PriceEstimateResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getQuote: {
        parameters: {
            query: {
                city: string;
                /** @description true adds the hypothecation fee */
                hasLoan?: "true" | "false";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PriceQuote"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listModelReviews: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Review"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createReview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReviewInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Review"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listOwnReviews: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                modelId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["OwnReview"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteReview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateReview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    stars?: number;
                    text?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Review"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listCities: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["City"][];
                        nextCursor: null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listDealers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                brandId?: string;
                vehicleType?: components["schemas"]["VehicleType"];
                /** @description A bounding box in degrees: `west,south,east,north` */
                bbox?: string;
                city?: string;
                /** @description The position to sort from, in degrees: `lat,lng` */
                near?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DealerPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listDealerPins: {
        parameters: {
            query?: {
                brandId?: string;
                vehicleType?: components["schemas"]["VehicleType"];
                /** @description A bounding box in degrees: `west,south,east,north` */
                bbox?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["DealerPin"][];
                        nextCursor: null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getDealer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Dealer"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createBooking: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateBookingRequest"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CreatedBooking"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    lookUpBookings: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LookUpBookingsRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancelBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Booking"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listOwnBookings: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BookingPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestOtp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OtpRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OtpDelivery"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verifyOtp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OtpVerification"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    refreshTokens: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tokens"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    logOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LogoutRequest"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    photo: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadedPhoto"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getUnreadCount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadCount"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listEnquiries: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                listingId?: string;
                dealerId?: string;
                side?: components["schemas"]["EnquirySide"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EnquiryPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createEnquiry: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EnquiryInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Enquiry"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    lookUpEnquiry: {
        parameters: {
            query?: {
                listingId?: string;
                dealerId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EnquiryLookup"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listMessages: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessagePage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    markEnquiryRead: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadMarkerInput"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    blockEnquiry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unblockEnquiry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createReport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportInput"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    streamEvents: {
        parameters: {
            query?: {
                listingIds?: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": components["schemas"]["LiveEvent"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AppSettings"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createFeedback: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FeedbackInput"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getListingPage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getModelPage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getArticlePage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPageFont: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                weight: "400" | "600";
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "font/woff2": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getTermsPage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getPrivacyPage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getAccountDeletionPage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submitAccountDeletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/x-www-form-urlencoded": {
                    phone: string;
                    code?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getAndroidAssetLinks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        [key: string]: unknown;
                    }[];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getAppleSiteAssociation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        [key: string]: unknown;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listStaffArticles: {
        parameters: {
            query?: {
                kind?: components["schemas"]["ArticleKind"];
                status?: components["schemas"]["ArticleStatus"];
                offset?: number | null;
                limit?: number;
                sort?: "id" | "title" | "kind" | "publishedAt" | "updatedAt";
                order?: "asc" | "desc";
                q?: string;
                ids?: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffArticle"][];
                        /** @description Null if more than 10000 records match */
                        totalCount: number | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createStaffArticle: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateArticleRequest"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffArticle"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getStaffArticle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffArticle"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateStaffArticle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateArticleRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffArticle"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteStaffArticle: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listStaffAuditEntries: {
        parameters: {
            query?: {
                actorId?: string;
                action?: string;
                resource?: string;
                recordId?: string;
                offset?: number | null;
                limit?: number;
                sort?: "id" | "createdAt";
                order?: "asc" | "desc";
                q?: string;
                ids?: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffAuditEntry"][];
                        /** @description Null if more than 10000 records match */
                        totalCount: number | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getStaffAuditEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAuditEntry"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listStaffBookings: {
        parameters: {
            query?: {
                status?: "requested" | "confirmed" | "cancelled" | "completed";
                dealerId?: string;
                isUnanswered?: "true" | "false";
                offset?: number | null;
                limit?: number;
                sort?: "id" | "date" | "status" | "dealerName" | "createdAt";
                order?: "asc" | "desc";
                q?: string;
                ids?: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffBooking"][];
                        /** @description Null if more than 10000 records match */
                        totalCount: number | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getStaffBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffBooking"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listStaffBrands: {
        parameters: {
            query?: {
                vehicleType?: components["schemas"]["VehicleType"];
                offset?: number | null;
                limit?: number;
                sort?: "id" | "name" | "vehicleType";
                order?: "asc" | "desc";
                q?: string;
                ids?: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffBrand"][];
                        /** @description Null if more than 10000 records match */
                        totalCount: number | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createStaffBrand: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateBrandRequest"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffBrand"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getStaffBrand: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffBrand"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateStaffBrand: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateBrandRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffBrand"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteStaffBrand: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listStaffChargeRules: {
        parameters: {
            query?: {
                chargeType?: "roadTax" | "cess" | "stateFee" | "parkingFee" | "registration" | "smartCard" | "numberPlate" | "hypothecation" | "tcs" | "fastag" | "ownDamage" | "thirdParty" | "insuranceGst";
                stateCode?: string;
                vehicleType?: components["schemas"]["VehicleType"];
                fuel?: components["schemas"]["Fuel"];
                confidence?: "sourced" | "derived" | "secondHand" | "unverified";
                offset?: number | null;
                limit?: number;
                sort?: "id" | "chargeType" | "stateCode" | "vehicleType" | "effectiveFrom" | "checkedOn";
                order?: "asc" | "desc";
                q?: string;
                ids?: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffChargeRule"][];
                        /** @description Null if more than 10000 records match */
                        totalCount: number | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createStaffChargeRule: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateChargeRuleRequest"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffChargeRule"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getStaffChargeRule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffChargeRule"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateStaffChargeRule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateChargeRuleRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffChargeRule"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteStaffChargeRule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listStaffDealers: {
        parameters: {
            query?: {
                city?: string;
                brandId?: string;
                vehicleType?: components["schemas"]["VehicleType"];
                verified?: "true" | "false";
                offset?: number | null;
                limit?: number;
                sort?: "id" | "name" | "cityName" | "vehicleType" | "verified";
                order?: "asc" | "desc";
                q?: string;
                ids?: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffDealer"][];
                        /** @description Null if more than 10000 records match */
                        totalCount: number | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createStaffDealer: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateDealerRequest"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffDealer"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getStaffDealer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffDealer"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateStaffDealer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateDealerRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffDealer"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteStaffDealer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listStaffFeedback: {
        parameters: {
            query?: {
                isHandled?: "true" | "false";
                offset?: number | null;
                limit?: number;
                sort?: "id" | "createdAt" | "isHandled";
                order?: "asc" | "desc";
                q?: string;
                ids?: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffFeedback"][];
                        /** @description Null if more than 10000 records match */
                        totalCount: number | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getStaffFeedback: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffFeedback"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listStaffMembers: {
        parameters: {
            query?: {
                offset?: number | null;
                limit?: number;
                sort?: "id" | "displayName" | "phone";
                order?: "asc" | "desc";
                q?: string;
                ids?: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffMember"][];
                        /** @description Null if more than 10000 records match */
                        totalCount: number | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createStaffMember: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateMemberRequest"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffMember"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getStaffMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffMember"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteStaffMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listStaffModels: {
        parameters: {
            query?: {
                brandId?: string;
                vehicleType?: components["schemas"]["VehicleType"];
                bodyType?: components["schemas"]["BodyType"];
                status?: components["schemas"]["ModelStatus"];
                offset?: number | null;
                limit?: number;
                sort?: "id" | "name" | "brandName" | "vehicleType" | "bodyType" | "status" | "priceMin" | "editorRating" | "updatedAt";
                order?: "asc" | "desc";
                q?: string;
                ids?: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffModel"][];
                        /** @description Null if more than 10000 records match */
                        totalCount: number | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createStaffModel: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateModelRequest"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffModel"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getStaffModel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffModel"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateStaffModel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateModelRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffModel"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteStaffModel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listStaffReports: {
        parameters: {
            query?: {
                status?: "open" | "removed" | "dismissed";
                reason?: "fraud" | "incorrect" | "offensive" | "spam" | "other";
                targetType?: "listing" | "review" | "message";
                targetId?: string;
                authorId?: string;
                offset?: number | null;
                limit?: number;
                sort?: "id" | "createdAt" | "status" | "reason" | "targetType";
                order?: "asc" | "desc";
                q?: string;
                ids?: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffReport"][];
                        /** @description Null if more than 10000 records match */
                        totalCount: number | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getStaffReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffReport"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listStaffUsers: {
        parameters: {
            query?: {
                role?: "user" | "editor";
                isSuspended?: "true" | "false";
                offset?: number | null;
                limit?: number;
                sort?: "id" | "displayName" | "createdAt" | "listingCount" | "reportCount";
                order?: "asc" | "desc";
                q?: string;
                ids?: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffUser"][];
                        /** @description Null if more than 10000 records match */
                        totalCount: number | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getStaffUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffUser"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listStaffVariants: {
        parameters: {
            query?: {
                brandId?: string;
                modelId?: string;
                fuel?: components["schemas"]["Fuel"];
                transmission?: components["schemas"]["Transmission"];
                offset?: number | null;
                limit?: number;
                sort?: "id" | "name" | "brandName" | "modelName" | "fuel" | "transmission" | "exShowroomPrice";
                order?: "asc" | "desc";
                q?: string;
                ids?: string[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffVariant"][];
                        /** @description Null if more than 10000 records match */
                        totalCount: number | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createStaffVariant: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CreateVariantRequest"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffVariant"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getStaffVariant: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffVariant"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateStaffVariant: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateVariantRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffVariant"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteStaffVariant: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    removeReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffReport"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    dismissReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffReport"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    suspendUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffUser"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reinstateUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffUser"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getStaffDashboard: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffDashboard"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getStaffSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffSettings"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateStaffSettings: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UpdateSettingsRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffSettings"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    markHandledFeedback: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffFeedback"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    uploadBrochure: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    brochure: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadedBrochure"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    uploadEditorialPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    photo: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadedPhoto"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    importVariants: {
        parameters: {
            query?: {
                dryRun?: "true" | "false";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "text/csv": string;
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getVariantsTemplate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    importDealers: {
        parameters: {
            query?: {
                dryRun?: "true" | "false";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "text/csv": string;
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getDealersTemplate: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listStaffListings: {
        parameters: {
            query?: {
                offset?: number | null;
                limit?: number;
                status?: components["schemas"]["ListingStatus"];
                sellerId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["StaffListingSummary"][];
                        /** @description Null if more than 10000 records match */
                        totalCount: number | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getStaffListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffListing"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    approveListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ApproveListingRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffListing"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    rejectListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RejectListingRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffListing"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    takeDownListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TakeDownListingRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffListing"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    mapListingModel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MapListingModelRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffListing"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getDealerProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DealerProfile"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listDealerBookings: {
        parameters: {
            query?: {
                offset?: number | null;
                limit?: number;
                status?: components["schemas"]["BookingStatus"];
                dealerId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DealerBookingPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirmDealerBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DealerBooking"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancelDealerBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DealerBooking"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    completeDealerBooking: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DealerBooking"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
