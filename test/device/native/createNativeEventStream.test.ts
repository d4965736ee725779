import {createNativeEventStream} from '../../../src/device/native/createNativeEventStream';

const requests: FakeRequest[] = [];

/** The part of XMLHttpRequest that the real react-native-sse uses. */
class FakeRequest {
  static LOADING = 3;
  static DONE = 4;
  readyState = 0;
  status = 0;
  responseText = '';
  open = jest.fn();
  setRequestHeader = jest.fn();
  abort = jest.fn();
  onreadystatechange = () => {};
  onerror = () => {};

  send() {
    requests.push(this);
  }

  receiveText(text: string, status = 200) {
    this.status = status;
    this.responseText += text;
    this.readyState = FakeRequest.LOADING;
    this.onreadystatechange();
  }

  endResponse() {
    this.readyState = FakeRequest.DONE;
    this.onreadystatechange();
  }
}

function openStream() {
  const callbacks = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  const closeStream = createNativeEventStream().openStream({
    url: 'https://api.example/events',
    headers: {},
    ...callbacks,
  });
  jest.runAllTimers();
  return {...callbacks, closeStream, request: requests[0]!};
}

beforeEach(() => {
  jest.useFakeTimers();
  requests.length = 0;
  Object.assign(globalThis, {XMLHttpRequest: FakeRequest});
});

afterEach(() => jest.useRealTimers());

test('delivers the data of an event that arrives in two chunks', () => {
  const {request, onMessage} = openStream();

  request.receiveText('data: {"type":');
  request.receiveText('"listing"}\n\n');

  expect(onMessage.mock.calls).toEqual([['{"type":"listing"}']]);
});

test('reports the end of the response instead of reconnecting', () => {
  const {request, onClose} = openStream();
  request.receiveText(': connected\n\n');

  request.endResponse();
  jest.runAllTimers();

  expect(onClose.mock.calls).toEqual([[200]]);
  expect(requests).toHaveLength(1);
});

test('reports a rejected request once, with its status', () => {
  const {request, onClose} = openStream();

  request.receiveText('{}', 401);
  request.endResponse();
  jest.runAllTimers();

  expect(onClose.mock.calls).toEqual([[401]]);
});

test('reports status 0 when the server is unreachable', () => {
  const {request, onClose} = openStream();

  request.onerror();

  expect(onClose.mock.calls).toEqual([[0]]);
});

test('aborts the request without calling onClose when the caller closes it', () => {
  const {request, onClose, closeStream} = openStream();

  closeStream();
  jest.runAllTimers();

  expect(request.abort).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});
