import {
  downloadFile,
  stopDownload,
  type DownloadFileOptionsT,
} from '@dr.pogodin/react-native-fs';
import {downloadVerifiedFile} from '../../../src/device/native/downloadVerifiedFile';

const mockPaths = new Set<string>();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
  exists: async (path: string) => mockPaths.has(path),
  unlink: async (path: string) => mockPaths.delete(path),
  moveFile: async (source: string, destination: string) => {
    mockPaths.delete(source);
    mockPaths.add(destination);
  },
}));

const jobId = 7;
const request = {url: 'https://api.example/a.pdf', path: '/documents/a.pdf'};

function stubResponse({
  statusCode = 200,
  contentLength = 100,
  bytesWritten = 100,
}) {
  jest.mocked(downloadFile).mockImplementation(options => {
    mockPaths.add(options.toFile);
    options.begin?.({jobId, statusCode, contentLength, headers: {}});
    options.progress?.({jobId, contentLength, bytesWritten});
    return {jobId, promise: Promise.resolve({jobId, statusCode, bytesWritten})};
  });
}

function stubPendingResponse(onStart: (options: DownloadFileOptionsT) => void) {
  jest.mocked(downloadFile).mockImplementation(options => {
    mockPaths.add(options.toFile);
    Promise.resolve(options).then(onStart);
    return {jobId, promise: new Promise(() => {})};
  });
}

beforeEach(() => mockPaths.clear());

test('leaves only the requested file after a complete download', async () => {
  stubResponse({});

  await downloadVerifiedFile(request);

  expect([...mockPaths]).toEqual([request.path]);
});

test('rejects a 404 and leaves no file', async () => {
  stubResponse({statusCode: 404});

  await expect(downloadVerifiedFile(request)).rejects.toThrow('status 404');

  expect([...mockPaths]).toEqual([]);
});

test('rejects a truncated body and leaves no file', async () => {
  stubResponse({bytesWritten: 40});

  await expect(downloadVerifiedFile(request)).rejects.toThrow('40 of 100');

  expect([...mockPaths]).toEqual([]);
});

test('reports a null total when the response has no Content-Length', async () => {
  stubResponse({contentLength: -1});
  const onProgress = jest.fn();

  await downloadVerifiedFile({...request, onProgress});

  expect(onProgress).toHaveBeenCalledWith(100, null);
});

test('rejects when iOS offers to resume an interrupted download', async () => {
  stubPendingResponse(options => options.resumable?.({jobId}));

  await expect(downloadVerifiedFile(request)).rejects.toThrow('interrupted');
});

test('stops the native job when the signal aborts', async () => {
  const controller = new AbortController();
  stubPendingResponse(() => controller.abort());

  await expect(
    downloadVerifiedFile({...request, signal: controller.signal}),
  ).rejects.toThrow('aborted');

  expect(stopDownload).toHaveBeenCalledWith(jobId);
});
