import {fireEvent, screen} from '@testing-library/react-native';
import {buildMessagePage} from '../factories/enquiries';
import {
  buildLibraryEntry,
  listLibraryDirectories,
  storeLibrary,
} from '../factories/library';
import {buildFormValues} from '../factories/listingForm';
import {createFailureSwitch} from '../fakes/createFailureSwitch';
import {openThread} from '../screens/enquiries/openThread';
import {DRAFT_ID, startSellApi} from '../screens/sell/renderSell';
import {createSignedInDevice} from '../support/createSignedInDevice';
import {closeApp, renderApp} from '../support/renderApp';
import {startFakeApi} from '../support/startFakeApi';

const entry = buildLibraryEntry();

/** Each starts its fault and returns the function that ends it. */
const faults = {
  slow: reads => reads.pauseOperations(),
  failed: reads => {
    reads.setFailing(true);
    return () => reads.setFailing(false);
  },
};

/** Affects only `sliceName`, so that the app starts and its screens can do damage. */
function startReadFault({keyValueStorage}, sliceName, faultName) {
  const reads = createFailureSwitch('Storage read failed');
  const {getItem} = keyValueStorage;
  keyValueStorage.getItem = key =>
    key === `persist:${sliceName}`
      ? reads.runOperation(() => getItem(key))
      : getItem(key);
  return faults[faultName](reads);
}

describe.each(Object.keys(faults))('a %s storage read', faultName => {
  test('keeps the listing draft, and shows it once the read succeeds', async () => {
    const device = createSignedInDevice();
    const draft = {id: DRAFT_ID, step: 'details', values: buildFormValues()};
    device.keyValueStorage.items.set(
      'persist:sellDraft',
      JSON.stringify({draft: JSON.stringify(draft)}),
    );
    const endFault = startReadFault(device, 'sellDraft', faultName);
    const api = await startSellApi();
    await renderApp({api, device, path: 'sell'});
    await closeApp();
    await renderApp({api, device, path: 'sell'});

    endFault();

    expect(await screen.findByDisplayValue('42,000')).toBeVisible();
  });

  test('keeps the library and its files, and shows it once the read succeeds', async () => {
    const device = createSignedInDevice();
    await storeLibrary(device, [entry]);
    const endFault = startReadFault(device, 'library', faultName);
    const api = await startFakeApi();
    await renderApp({api, device, path: 'library'});
    await closeApp();
    await renderApp({api, device, path: 'library'});

    endFault();

    expect(await screen.findByText(entry.title)).toBeVisible();
    expect(await listLibraryDirectories(device)).toEqual([entry.directoryName]);
  });

  test('keeps a message draft, and shows it once the read succeeds', async () => {
    const {device} = await openThread();
    fireEvent.changeText(screen.getByPlaceholderText('Message'), 'Or Sunday');
    await closeApp();
    const endFault = startReadFault(device, 'messageDrafts', faultName);
    await openThread(buildMessagePage(), device);

    endFault();

    expect(await screen.findByDisplayValue('Or Sunday')).toBeVisible();
  });
});
