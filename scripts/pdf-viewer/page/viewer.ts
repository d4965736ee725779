// Receives a PDF as base64 in a `message` event, and answers `rendered` or `failed`.

// Importing the worker makes pdf.js run it on the main thread.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {colors} from '../../../src/theme/colors';
import {createPageElement} from './createPageElement';

declare const ReactNativeWebView: {postMessage(data: string): void};

document.documentElement.style.background = colors.background;

window.addEventListener(
  'message',
  event => showDocument(event.data).catch(() => reportStatus('failed')),
  {once: true},
);

async function showDocument(base64: string): Promise<void> {
  const pdf = await getDocument({data: atob(base64), isEvalSupported: false})
    .promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const label = `${pageNumber} / ${pdf.numPages}`;
    document.body.append(createPageElement(page, label, reportStatus));
  }
}

function reportStatus(status: 'rendered' | 'failed'): void {
  ReactNativeWebView.postMessage(status);
}
