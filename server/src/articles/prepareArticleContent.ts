import sanitizeHtml from 'sanitize-html';
import {createFieldError} from '../http/ApiError.js';
import {createMediaUrlSchema} from '../media/mediaUrls.js';

const WORDS_PER_MINUTE = 200;

const editorialUrlSchema = createMediaUrlSchema('editorial');

const ALLOWED_TAGS = [
  ...['p', 'br', 'hr', 'h2', 'h3', 'h4', 'blockquote', 'ul', 'ol', 'li'],
  ...['a', 'b', 'strong', 'i', 'em', 'u', 's', 'sub', 'sup'],
  ...['figure', 'img', 'figcaption'],
  ...['table', 'caption', 'thead', 'tbody', 'tr', 'th', 'td'],
];

const ALLOWED_ATTRIBUTES = {
  a: ['href'],
  img: ['src', 'alt'],
  th: ['colspan', 'rowspan'],
  td: ['colspan', 'rowspan'],
};

export interface ArticleContent {
  bodyHtml: string;
  imageUrls: string[];
  readingMinutes: number;
}

/**
 * Sanitizes an editor's HTML and derives the columns that depend on it. Throws a 422
 * for `bodyHtml` if it has no text, or an image that is not editorial media.
 */
export function prepareArticleContent(
  html: string,
  publicUrl: string,
): ArticleContent {
  const imageUrls = new Set<string>();
  const bodyHtml = sanitizeHtml(html, {
    allowedTags: ALLOWED_TAGS,
    allowedAttributes: ALLOWED_ATTRIBUTES,
    allowedSchemes: ['https', 'http', 'mailto', 'tel'],
    allowProtocolRelative: false,
    transformTags: {
      // The title is the page's only first-level heading.
      h1: 'h2',
      img: (tagName, {src = '', alt = ''}) => {
        const url = parseImageSource(src, publicUrl);
        imageUrls.add(url);
        // A relative path resolves against the server and against a saved copy.
        return {tagName, attribs: {src: url.slice(1), alt}};
      },
    },
  });
  const wordCount = bodyHtml.replace(/<[^>]*>/g, ' ').match(/\S+/g)?.length;
  if (!wordCount) {
    throw createFieldError('bodyHtml', 'REQUIRED', 'Must contain text');
  }
  return {
    bodyHtml,
    imageUrls: [...imageUrls],
    readingMinutes: Math.ceil(wordCount / WORDS_PER_MINUTE),
  };
}

/** Returns the media URL that a relative, rooted or absolute `source` names. */
function parseImageSource(source: string, publicUrl: string): string {
  const {origin} = new URL(publicUrl);
  const url = URL.parse(source, origin);
  if (
    url?.origin !== origin ||
    !editorialUrlSchema.safeParse(url.pathname).success
  ) {
    throw createFieldError(
      'bodyHtml',
      'INVALID',
      `The image "${source.slice(0, 100)}" must be an upload under /media/editorial/`,
    );
  }
  return url.pathname;
}
