import {
  downloadFile,
  moveFile,
  stopDownload,
} from '@dr.pogodin/react-native-fs';
import type {DownloadRequest} from '../FileSystem';
import {removePath} from './removePath';

const TIMEOUT_MS = 20_000;
const PROGRESS_INTERVAL_MS = 200;

/** The file appears at `request.path` only once it is complete. */
export async function downloadVerifiedFile(
  request: DownloadRequest,
): Promise<void> {
  const temporaryPath = `${request.path}.part`;
  try {
    await downloadToPath(request, temporaryPath);
    await removePath(request.path);
    await moveFile(temporaryPath, request.path);
  } finally {
    await removePath(temporaryPath);
  }
}

async function downloadToPath(
  {url, signal, onProgress}: DownloadRequest,
  toFile: string,
): Promise<void> {
  if (signal?.aborted) {
    throw new Error(`GET ${url} was aborted`);
  }
  let totalBytes: number | null = null;
  let rejectAsInterrupted: (error: Error) => void;
  const interruption = new Promise<never>((_resolve, reject) => {
    rejectAsInterrupted = reject;
  });
  const {jobId, promise} = downloadFile({
    fromUrl: url,
    toFile,
    // Without compression, Content-Length is the size of the file.
    headers: {'Accept-Encoding': 'identity'},
    connectionTimeout: TIMEOUT_MS,
    readTimeout: TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    begin: ({contentLength}) => {
      totalBytes = contentLength > 0 ? contentLength : null;
    },
    progress: ({bytesWritten}) => onProgress?.(bytesWritten, totalBytes),
    // On iOS, `promise` never settles after a failure that could be resumed.
    resumable: () =>
      rejectAsInterrupted(new Error(`GET ${url} was interrupted`)),
  });

  function abortDownload(): void {
    stopDownload(jobId);
    rejectAsInterrupted(new Error(`GET ${url} was aborted`));
  }

  signal?.addEventListener('abort', abortDownload);
  const {statusCode, bytesWritten} = await Promise.race([
    promise,
    interruption,
  ]).finally(() => signal?.removeEventListener('abort', abortDownload));

  if (statusCode !== 200) {
    throw new Error(`GET ${url} returned status ${statusCode}`);
  }
  if (totalBytes !== null && bytesWritten !== totalBytes) {
    throw new Error(`GET ${url} wrote ${bytesWritten} of ${totalBytes} bytes`);
  }
}
