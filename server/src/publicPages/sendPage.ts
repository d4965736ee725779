import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';
import type {Response} from 'express';
import {ApiError} from '../http/ApiError.js';

const templates = new Eta({
  views: fileURLToPath(new URL('../../templates', import.meta.url)),
  cache: true,
});

export interface Page {
  /** A file in `templates/`, without its extension. Templates escape every value. */
  template: string;
  title: string;
  /** Gives the page its Open Graph tags and a link into the app. */
  preview?: {url: string; description: string; photoUrl: string | null};
  [name: string]: unknown;
}

export function sendPage(response: Response, page: Page): void {
  response
    .set('Cache-Control', 'no-cache')
    .type('html')
    .send(templates.render(`./${page.template}.eta`, page));
}

/** Sends a shared record's page, or a 404 page if the record is missing or private. */
export async function sendSharedPage(
  response: Response,
  pendingPage: Promise<Page>,
): Promise<void> {
  try {
    sendPage(response, await pendingPage);
  } catch (error) {
    if (!(error instanceof ApiError && error.errorCode === 'NOT_FOUND')) {
      throw error;
    }
    sendPage(response.status(404), {
      template: 'message',
      title: 'This page is no longer available',
      message: 'It may have been removed, or it may be waiting for approval.',
    });
  }
}
