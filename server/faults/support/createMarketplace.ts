import {randomUUID} from 'node:crypto';
import {addDays, getIndiaDate} from '../../src/calendar.js';
import {createMessageBody} from '../../test/factories/enquiries.js';
import {VEHICLE_FACTS} from '../../test/factories/listings.js';
import {createImage} from '../../test/factories/staff.js';
import {createPhone} from '../../test/factories/users.js';
import type {Deployment, Server} from './createDeployment.js';
import {signIn, type Session} from './signIn.js';

/** Creates, over HTTP, a catalogue, a dealer, a live listing and an enquiry on it. */
export async function createMarketplace(
  deployment: Deployment,
  server: Server,
) {
  const editorPhone = createPhone();
  await deployment.addStaff(editorPhone);
  const editor = await signIn(deployment, server, editorPhone);
  const seller = await signIn(deployment, server, createPhone());
  const buyer = await signIn(deployment, server, createPhone());
  const {brandId, modelId, variantId, dealerId, dealerPhone} =
    await createCatalogue(editor);
  const {body: photo} = await seller.client
    .post('/media')
    .attach('photo', await createImage(), 'photo.jpg')
    .expect(201);

  function createListingBody() {
    return {
      id: randomUUID(),
      vehicleType: 'car',
      brandId,
      modelId,
      ...VEHICLE_FACTS,
      photoUrls: [photo.url],
    };
  }

  function createBookingBody() {
    return {
      id: randomUUID(),
      variantId,
      dealerId,
      date: getIndiaDate(addDays(new Date(), 2)),
      slot: 'morning',
      name: 'Asha',
      phone: createPhone(),
    };
  }

  const listingId = await postRecord(seller, '/listings', createListingBody());
  await editor.client
    .post(`/staff/listings/${listingId}/approve`)
    .send({expectedVersion: 1})
    .expect(200);
  const enquiryId = await postRecord(buyer, '/enquiries', {
    listingId,
    ...createMessageBody(),
  });

  return {
    editor,
    seller,
    buyer,
    dealerPhone,
    photoUrl: String(photo.url),
    listingId,
    enquiryId,
    messagesPath: `/enquiries/${enquiryId}/messages`,
    createListingBody,
    createBookingBody,
  };
}

async function createCatalogue(editor: Session) {
  const brandId = await postRecord(editor, '/staff/brands', {
    name: 'Tata',
    vehicleType: 'car',
  });
  const modelId = await postRecord(editor, '/staff/models', {
    brandId,
    name: 'Nexon',
    bodyType: 'suv',
    status: 'launched',
  });
  const variantId = await postRecord(editor, '/staff/variants', {
    modelId,
    name: 'Smart',
    fuel: 'petrol',
    transmission: 'manual',
    exShowroomPrice: 799_990,
  });
  const dealerPhone = createPhone();
  const dealerId = await postRecord(editor, '/staff/dealers', {
    name: 'Gulmohar Motors',
    brandIds: [brandId],
    vehicleType: 'car',
    lat: 18.52,
    lng: 73.86,
    addressText: 'FC Road',
    city: 'pune',
    phone: dealerPhone,
    loginPhone: dealerPhone,
    hours: '10 am – 7 pm',
    verified: true,
  });
  return {brandId, modelId, variantId, dealerId, dealerPhone};
}

async function postRecord({client}: Session, path: string, body: object) {
  const response = await client.post(path).send(body).expect(201);
  return String(response.body.id);
}
