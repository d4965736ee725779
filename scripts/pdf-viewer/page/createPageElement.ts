import {
  RenderingCancelledException,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Keeps a page sharp under pinch zoom up to this factor. */
const OVERSAMPLING_FACTOR = 2;

/** An A4 page of this width takes about 18 MB. */
const MAX_CANVAS_WIDTH_PIXELS = 1800;

type StatusListener = (status: 'rendered' | 'failed') => void;

/** Reserves the page's space, and holds a canvas only while it is near the viewport. */
export function createPageElement(
  page: PDFPageProxy,
  label: string,
  onStatus: StatusListener,
): HTMLElement {
  const {width, height} = page.getViewport({scale: 1});
  const element = document.createElement('section');
  element.setAttribute('aria-label', label);
  element.style.aspectRatio = `${width} / ${height}`;

  let releaseCanvas: (() => void) | undefined;
  const observer = new IntersectionObserver(
    entries => {
      releaseCanvas?.();
      releaseCanvas = entries.at(-1)?.isIntersecting
        ? renderCanvas(page, element, onStatus)
        : undefined;
    },
    {root: document, rootMargin: '50% 0px'},
  );
  observer.observe(element);
  return element;
}

/** Returns the function that frees the canvas. */
function renderCanvas(
  page: PDFPageProxy,
  element: HTMLElement,
  onStatus: StatusListener,
): () => void {
  const canvasWidth = Math.min(
    element.clientWidth * devicePixelRatio * OVERSAMPLING_FACTOR,
    MAX_CANVAS_WIDTH_PIXELS,
  );
  const scale = canvasWidth / page.getViewport({scale: 1}).width;
  const viewport = page.getViewport({scale});
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  element.append(canvas);

  const task = page.render({canvas, viewport});
  task.promise.then(
    () => onStatus('rendered'),
    error => {
      if (!(error instanceof RenderingCancelledException)) {
        onStatus('failed');
      }
    },
  );
  return () => {
    task.cancel();
    page.cleanup();
    canvas.remove();
    // WebKit frees a canvas's memory promptly only when its size becomes zero.
    canvas.width = 0;
  };
}
