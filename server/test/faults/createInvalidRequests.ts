import {gzipSync} from 'node:zlib';
import {createInvalidValues, UNKNOWN_ID} from './createInvalidValues.js';
import {resolveSchema, type Operation} from './openApiOperations.js';

export interface TestRequest {
  /** Already percent-encoded, so that a value can hold an invalid encoding. */
  parameters: Record<string, string | undefined>;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

const INVALID_ENCODED_TEXTS = ['%00', '%ff', '%ED%A0%80', '%', '9'.repeat(400)];

/** The syntax of cursors, coordinates and bounding boxes, with values out of range. */
const STRUCTURED_PARAMETERS: Record<string, string[]> = {
  cursor: [0, 2 ** 31, 1e14, -1].map(sortKey => `${sortKey}_${UNKNOWN_ID}`),
  near: ['1e308,1e308', 'NaN,0', '90,180', '5e-324,0'],
  bbox: ['-1e308,-1e308,1e308,1e308', '80,30,70,10', '0,0,0,0'],
};

const INVALID_HEADERS: Array<Record<string, string>> = [
  {Authorization: 'Bearer a.b.c'},
  {'X-Booking-Token': 'ÿ.ÿ', 'X-Installation-Id': 'ÿ'.repeat(500)},
  {'X-Forwarded-For': 'ÿ%, ::ffff:', 'If-None-Match': '"', Range: 'bytes=9-1'},
];

const BOUNDARY = 'pahiya';

/** Each differs from `validRequest` in one parameter, header group or body position. */
export function createInvalidRequests(
  operation: Operation,
  validRequest: TestRequest,
): TestRequest[] {
  const changes = [
    ...createParameterChanges(operation, validRequest),
    ...INVALID_HEADERS.map(headers => ({headers})),
    ...createBodyChanges(operation, validRequest),
  ];
  return changes.map((change: Partial<TestRequest>) => ({
    ...validRequest,
    ...change,
    headers: {...validRequest.headers, ...change.headers},
  }));
}

function createParameterChanges(
  {parameters = []}: Operation,
  validRequest: TestRequest,
) {
  return parameters.flatMap(({name, schema, in: location}) => {
    const texts = createInvalidValues(schema)
      .flat()
      .filter(value => ['string', 'number'].includes(typeof value))
      .map(value => encodeText(String(value)));
    const values = new Set([
      ...texts,
      ...INVALID_ENCODED_TEXTS,
      ...(STRUCTURED_PARAMETERS[name] ?? []),
      ...(location === 'query' ? [undefined, `1&${name}=2`] : []),
    ]);
    return [...values].map(value => ({
      parameters: {...validRequest.parameters, [name]: value},
    }));
  });
}

/** Shortens `text` to fit Node's limit of 16 kB for the request line and headers. */
function encodeText(text: string): string {
  return new URLSearchParams({text: text.slice(0, 1_000)})
    .toString()
    .slice('text='.length);
}

function createBodyChanges(
  {requestBody}: Operation,
  {body: validBody = '{}'}: TestRequest,
) {
  return Object.entries(requestBody?.content ?? {}).flatMap(
    ([contentType, {schema}]) => {
      const fieldNames = Object.keys(resolveSchema(schema).properties ?? {});
      const bodyChanges = {
        'application/json': () =>
          createInvalidValues(schema, JSON.parse(String(validBody))).map(
            value => ({body: JSON.stringify(value)}),
          ),
        'multipart/form-data': () => createMultipartChanges(fieldNames[0]),
        'text/csv': () => createCsvChanges(String(validBody)),
        'application/x-www-form-urlencoded': () =>
          fieldNames.flatMap(name => createFormChanges(name, validBody)),
      }[contentType];
      if (!bodyChanges) {
        throw new Error(`No invalid bodies are defined for ${contentType}`);
      }
      return [
        ...bodyChanges(),
        ...createEncodingChanges(contentType, validBody),
      ];
    },
  );
}

function createEncodingChanges(contentType: string, body: string | Buffer) {
  return [
    {body: ''},
    {body: Buffer.from([0xff, 0xfe, 0x00, 0xd8])},
    {body: '['.repeat(10_000) + ']'.repeat(10_000)},
    {headers: {'Content-Type': 'text/plain'}},
    {headers: {'Content-Type': `${contentType}; charset=utf-99`}},
    {headers: {'Content-Type': `${contentType}; =`}},
    {headers: {'Content-Encoding': 'br'}},
    {headers: {'Content-Encoding': 'unknown'}},
    {
      headers: {'Content-Encoding': 'gzip'},
      body: gzipSync(body).subarray(0, 15),
    },
  ];
}

function createMultipartChanges(fieldName: string) {
  const createPart = (disposition: string, content = 'x') =>
    `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
  const fileDisposition = `name="${fieldName}"; filename="a"`;
  const filePart = createPart(fileDisposition);
  const terminator = `--${BOUNDARY}--\r\n`;
  const completeBodies = [
    '',
    filePart + filePart,
    createPart(fileDisposition, ''),
    createPart(fileDisposition, '<svg xmlns="http://www.w3.org/2000/svg"/>'),
    createPart('name="other"; filename="a"'),
    createPart('name=""; filename="a"'),
    createPart(`name="${fieldName}"; filename="a\0b"`),
    createPart('name="a[999999999][b]"') + createPart('name="a"'),
    createPart('filename'),
  ].map(parts => parts + terminator);
  return [filePart, ...completeBodies].map(body => ({
    body,
    headers: {'Content-Type': `multipart/form-data; boundary=${BOUNDARY}`},
  }));
}

function createCsvChanges(validCsv: string) {
  const invalidCells = ['', '"', 'a\0b', '-1', '9'.repeat(400), '__proto__'];
  const cells = [...validCsv.matchAll(/[^,\n]+/g)];
  return cells.flatMap(({0: cell, index}) =>
    invalidCells.map(invalidCell => ({
      body:
        validCsv.slice(0, index) +
        invalidCell +
        validCsv.slice(index + cell.length),
    })),
  );
}

function createFormChanges(fieldName: string, validBody: string | Buffer) {
  const otherFields = new URLSearchParams(String(validBody));
  otherFields.delete(fieldName);
  return [...INVALID_ENCODED_TEXTS, `1&${fieldName}=2`].map(value => ({
    body: `${otherFields}&${fieldName}=${value}`,
  }));
}
