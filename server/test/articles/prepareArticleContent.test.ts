import fc from 'fast-check';
import {expect, test} from 'vitest';
import {prepareArticleContent} from '../../src/articles/prepareArticleContent.js';

const PUBLIC_URL = 'https://pahiya.test';
const IMAGE_PATH = 'media/editorial/0b9f6c1e-7a52-4c7d-9d3e-5f1a2b3c4d5e.jpg';

function prepareHtml(html: string) {
  return prepareArticleContent(html, PUBLIC_URL);
}

test('keeps headings, lists, tables and links', () => {
  const html =
    '<h2>Price</h2><ul><li><a href="https://example.com/">Rates</a></li></ul><table><tbody><tr><td colspan="2">₹8 Lakh</td></tr></tbody></table>';

  expect(prepareHtml(html).bodyHtml).toBe(html);
});

test('removes scripts, event handlers, styles and script links', () => {
  const {bodyHtml} = prepareHtml(
    '<p style="color:red" onclick="run()">Text</p><script>run()</script><a href="javascript:run()">Link</a>',
  );

  expect(bodyHtml).toBe('<p>Text</p><a>Link</a>');
});

test.each([
  IMAGE_PATH,
  `/${IMAGE_PATH}`,
  `${PUBLIC_URL}/${IMAGE_PATH}?width=960`,
])('makes the image source %s relative and lists it', source => {
  expect(prepareHtml(`Text<img src="${source}" alt="Thar">`)).toMatchObject({
    bodyHtml: `Text<img src="${IMAGE_PATH}" alt="Thar" />`,
    imageUrls: [`/${IMAGE_PATH}`],
  });
});

test('lists a repeated image once', () => {
  const image = `<img src="${IMAGE_PATH}">`;

  expect(prepareHtml(`Text${image}${image}`).imageUrls).toHaveLength(1);
});

test.each([
  `https://example.com/${IMAGE_PATH}`,
  `//example.com/${IMAGE_PATH}`,
  IMAGE_PATH.replace('editorial', 'listings'),
  'data:image/png;base64,AAAA',
  '',
])('rejects the image source "%s"', source => {
  expect(() => prepareHtml(`Text<img src="${source}">`)).toThrow(
    /^bodyHtml: The image .* must be an upload/,
  );
});

test('rejects a body with no text', () => {
  expect(() => prepareHtml('<p> </p><script>run()</script>')).toThrow(
    'bodyHtml: Must contain text',
  );
});

test('rounds the reading time up at 200 words a minute', () => {
  expect(prepareHtml('<p>word</p>'.repeat(401)).readingMinutes).toBe(3);
});

const markup = fc
  .array(
    fc.oneof(
      fc.string(),
      fc.constantFrom(
        ...['<p>', '</p>', '<script>', '</script>', '<iframe src="x">', '<!--'],
        ...['<b onmouseover="run()">', '<svg onload=run()>', '<style>', '">'],
      ),
    ),
  )
  .map(parts => `Text${parts.join('')}`);

test('leaves no executable markup in any input', () => {
  fc.assert(
    fc.property(markup, html => {
      expect(prepareHtml(html).bodyHtml).not.toMatch(
        /<(script|iframe|svg|style)|<[^>]* on\w+=/i,
      );
    }),
  );
});

test('changes nothing when its own output is saved again', () => {
  const content = prepareHtml(
    `<h1>R&D</h1><p>5 < 6<img src="/${IMAGE_PATH}"></p>`,
  );

  expect(prepareHtml(content.bodyHtml)).toEqual(content);
});
