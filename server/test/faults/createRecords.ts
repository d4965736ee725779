import {randomUUID} from 'node:crypto';
import {prepareBooking} from '../factories/bookings.js';
import {createDealer} from '../factories/dealers.js';
import {createMessageBody} from '../factories/enquiries.js';
import {createListing, createListingBody} from '../factories/listings.js';
import {inputBuilders} from '../factories/staff.js';
import {
  createEditor,
  createPhone,
  createSignedInUser,
} from '../factories/users.js';
import {OTP_CODE, type TestServer} from '../support/setUpTestServer.js';

type Caller = Awaited<ReturnType<typeof createSignedInUser>>;

const CSV_BODIES = {
  'POST /staff/imports/variants': [
    'Brand,Model,Vehicle type,Body type,Variant,Fuel,Transmission,Ex-showroom price,Engine cc,Engine: Power (bhp)',
    'Kia,Sonet,car,suv,HTE,petrol,manual,799000,1197,82',
  ].join('\n'),
  'POST /staff/imports/dealers': [
    'Name,Brands,Vehicle type,Address,City,Latitude,Longitude,Phone,Hours,Verified',
    'Deccan Motors,Tata,car,FC Road,Pune,18.52,73.86,02025530000,10 to 7,yes',
  ].join('\n'),
};

/**
 * One record of each kind, on which `user` or `editor` may act. `ids` is keyed by the path
 * before `/{id}`, and `bodies` holds a valid body for each `METHOD /path`.
 */
export async function createRecords(server: TestServer) {
  const user = await createSignedInUser(server);
  const editor = await createEditor(server);
  const staff = await createStaffRecords(server, editor);
  const otherListing = await createListing(server);
  const pendingListing = await createListing(server, {
    status: 'pending',
    customBrandName: 'Premier',
    customModelName: 'Rio',
  });
  const {id: _listingId, ...listingContent} = await createListingBody(
    server,
    user.id,
  );
  const {body: booking, model} = await prepareBooking(server, {
    phone: user.phone,
  });
  const dealer = await createDealer(server, {
    brandIds: [model.brandId],
    loginPhone: user.phone,
  });
  const review = {stars: 4, text: 'Comfortable on long drives with family.'};
  const enquiry = {listingId: otherListing.id, ...createMessageBody()};
  const report = {
    targetType: 'listing',
    targetId: otherListing.id,
    reason: 'spam',
  };
  const feedback = {text: 'The map is useful.', appVersion: '1.0.0'};
  const phone = createPhone();
  await server.guest.post('/auth/otp/request').send({phone}).expect(200);
  await user.client.post('/feedback').send(feedback);
  await (await createSignedInUser(server)).client.post('/reports').send(report);

  const listingId = (await createListing(server, {sellerId: user.id})).id;
  const bookingId = await postRecord(user, '/bookings', booking);
  const articleId = staff.ids['/staff/articles'];
  const ids: Record<string, string> = {
    ...staff.ids,
    '/listings': listingId,
    '/l': listingId,
    '/models': listingContent.modelId,
    '/m': model.id,
    '/variants': booking.variantId,
    '/articles': articleId,
    '/a': articleId,
    '/dealers': dealer.id,
    '/reviews': await postRecord(user, `/models/${model.id}/reviews`, review),
    '/enquiries': await postRecord(user, '/enquiries', enquiry),
    '/bookings': bookingId,
    '/dealer/bookings': await postRecord(editor, '/bookings', {
      ...booking,
      id: randomUUID(),
      dealerId: dealer.id,
    }),
    '/staff/bookings': bookingId,
    '/staff/listings': pendingListing.id,
    '/staff/users': user.id,
    '/staff/members': (await createEditor(server)).id,
  };
  for (const name of ['audit-entries', 'feedback', 'reports']) {
    const {body} = await editor.client.get(`/staff/${name}`).expect(200);
    ids[`/staff/${name}`] = body.items[0].id;
  }

  const bodies: Record<string, object | string> = {
    ...staff.bodies,
    ...CSV_BODIES,
    'POST /listings': {id: randomUUID(), ...listingContent},
    'PATCH /listings/{id}': listingContent,
    'POST /models/{id}/reviews': review,
    'PATCH /reviews/{id}': review,
    'POST /bookings': {...booking, id: randomUUID()},
    'POST /bookings/lookup': {bookingTokens: ['token']},
    'POST /auth/otp/request': {phone: createPhone()},
    'POST /auth/otp/verify': {phone, code: OTP_CODE},
    'POST /auth/refresh': {refreshToken: user.refreshToken},
    'POST /auth/logout': {refreshToken: user.refreshToken},
    'PATCH /me': {displayName: 'Asha', city: 'pune'},
    'POST /enquiries': {...enquiry, ...createMessageBody()},
    'POST /enquiries/{id}/messages': createMessageBody(),
    'POST /enquiries/{id}/mark-read': {sequence: 1},
    'POST /reports': report,
    'POST /feedback': feedback,
    'POST /delete-account': String(
      new URLSearchParams({phone, code: OTP_CODE}),
    ),
    'POST /staff/members': {phone: createPhone()},
    'PUT /staff/settings': await editor.client
      .get('/staff/settings')
      .then(({body}) => ({expectedVersion: body.version})),
    'POST /staff/listings/{id}/approve': {expectedVersion: 1},
    'POST /staff/listings/{id}/reject': {expectedVersion: 1, reason: 'Blurred'},
    'POST /staff/listings/{id}/map-model': {
      expectedVersion: 1,
      modelId: model.id,
    },
  };
  return {user, editor, ids, bodies, photoUrl: staff.photoUrl};
}

async function createStaffRecords(server: TestServer, editor: Caller) {
  const {heroUrl: photoUrl} = await inputBuilders.articles(server, editor);
  const extraFields: Record<string, object> = {
    models: {
      photos: [{url: photoUrl, width: 64, height: 48}],
      colours: [{name: 'Red', hex: '#CC3333'}],
    },
  };
  const ids: Record<string, string> = {};
  const bodies: Record<string, object> = {};
  for (const [name, buildInput] of Object.entries(inputBuilders)) {
    const path = `/staff/${name}`;
    const input = {...(await buildInput(server, editor)), ...extraFields[name]};
    ids[path] = await postRecord(editor, path, input);
    bodies[`PUT ${path}/{id}`] = {...input, expectedVersion: 1};
    // Differs from the stored record in every field that must be unique.
    bodies[`POST ${path}`] = {
      ...input,
      name: 'Second',
      stateCode: 'KL',
      loginPhone: createPhone(),
    };
  }
  return {ids, bodies, photoUrl};
}

async function postRecord({client}: Caller, path: string, body: object) {
  const response = await client.post(path).send(body).expect(201);
  return String(response.body.id);
}
