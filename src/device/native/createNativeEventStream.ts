import EventSource from 'react-native-sse';
import type {EventStream, EventStreamOptions} from '../EventStream';

export function createNativeEventStream(): EventStream {
  return {openStream};
}

function openStream(options: EventStreamOptions): () => void {
  const source = new EventSource(options.url, {
    headers: options.headers,
    lineEndingCharacter: '\n',
    timeoutBeforeConnection: 0,
    pollingInterval: 1,
  });
  let isClosed = false;

  function closeSource(): void {
    isClosed = true;
    source.removeAllEventListeners();
    source.close();
  }

  function reportClose(status: number): void {
    if (!isClosed) {
      closeSource();
      options.onClose(status);
    }
  }

  // react-native-sse has no event for the end of a response: it only calls
  // `open` again after `pollingInterval`. Report that call instead of reconnecting.
  const openConnection = source.open.bind(source);
  source.open = () => {
    source.open = () => reportClose(200);
    openConnection();
  };

  source.addEventListener('open', () => options.onOpen());
  source.addEventListener('message', ({data}) => {
    if (data !== null) {
      options.onMessage(data);
    }
  });
  source.addEventListener('error', event =>
    reportClose(event.type === 'error' ? event.xhrStatus : 0),
  );
  return closeSource;
}
