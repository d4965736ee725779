import {buildBooking} from '../../factories/bookings';
import {
  buildModelDetail,
  buildModelSummary,
  buildPage,
} from '../../factories/catalogue';
import {buildDealer, buildDealerPage} from '../../factories/dealers';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {fillScheduleAndContact} from '../../support/bookingForm';
import {renderApp} from '../../support/renderApp';
import {pressButton} from '../../support/sellForm';
import {startFakeApi} from '../../support/startFakeApi';

const ALL_CHOICES = 'modelId=creta&variantId=creta-e&dealerId=gulmohar';

export async function openForm({
  query = ALL_CHOICES,
  routes = {},
  device = createFakeDevice(),
} = {}) {
  const api = await startFakeApi({
    'GET /health': {},
    'GET /models': buildPage([buildModelSummary()]),
    'GET /models/creta': buildModelDetail(),
    'GET /dealers': buildDealerPage([buildDealer()]),
    'GET /dealers/gulmohar': buildDealer(),
    'POST /bookings': {...buildBooking(), bookingToken: 'secret-token'},
    'POST /bookings/lookup': buildPage([buildBooking()]),
    ...routes,
  });
  await renderApp({api, device, path: `book-test-drive?${query}`});
  return {api, device};
}

export async function fillAndSubmit() {
  await fillScheduleAndContact();
  await pressButton('Request test drive');
}
