import {
  RenderingCancelledException,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Sharp under a moderate pinch zoom, at about 14 MB for an A4 page. */
const CANVAS_WIDTH_PIXELS = 1600;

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
  const scale = CANVAS_WIDTH_PIXELS / page.getViewport({scale: 1}).width;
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
