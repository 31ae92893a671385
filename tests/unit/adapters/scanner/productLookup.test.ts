import type { IncomingMessage, RequestListener } from 'node:http';

import { createProductLookup } from '@/adapters/scanner/productLookup';

import { startLoopbackServer } from '../../../support/loopbackServer';

const BARCODE = '2000000001012';
const HTML_BODY = '<html><body>Please wait</body></html>';
const NOT_FOUND_BODY = { status: 'failure', result: { id: 'product_not_found' } };

function createFoundBody(product: object, status = 'success') {
  return { status, result: { id: 'product_found' }, product };
}

function createHandler(httpStatus: number, body: object | string): RequestListener {
  return (_request, response) =>
    response.writeHead(httpStatus).end(typeof body === 'string' ? body : JSON.stringify(body));
}

async function findProduct(handleRequest: RequestListener, timeoutMs?: number) {
  const requests: IncomingMessage[] = [];
  const { baseUrl, stopServer } = await startLoopbackServer((request, response) => {
    requests.push(request);
    handleRequest(request, response);
  });
  const lookup = createProductLookup({
    baseUrl: `${baseUrl}/`,
    appVersion: '1.2.3',
    contactEmail: 'team@pipkin.example',
    timeoutMs,
  });
  const result = await lookup.findProduct(BARCODE).finally(stopServer);
  return { result, requests, baseUrl };
}

test('requests the barcode with the fields that it reads', async () => {
  const { requests } = await findProduct(createHandler(404, NOT_FOUND_BODY));

  expect(requests.map(request => request.url)).toEqual([
    `/api/v3.6/product/${BARCODE}.json?fields=code,product_name,brands,lang,ingredients_lc,ingredients_text,ingredients_text_en,allergens_tags,traces_tags,ingredients_tags,last_modified_t,image_front_small_url,image_front_url`,
  ]);
});

test('sends the app version and contact address as the User-Agent', async () => {
  const { requests } = await findProduct(createHandler(404, NOT_FOUND_BODY));

  expect(requests[0]!.headers['user-agent']).toBe('Pipkin/1.2.3 (team@pipkin.example)');
});

test.each(['success', 'success_with_warnings'])(
  'maps a product with the status %s',
  async status => {
    const product = {
      product_name: 'Crème dessert',
      brands: 'Exemple,Exemple Groupe',
      lang: 'de',
      ingredients_lc: 'fr',
      ingredients_text: '_Lait_, sucre',
      ingredients_text_en: 'Milk, sugar',
      allergens_tags: ['en:milk'],
      traces_tags: ['en:nuts', 'fr:avoine'],
      ingredients_tags: ['en:milk', 'en:sugar'],
      last_modified_t: 1_700_000_000,
      image_front_small_url: 'https://images.example/200.jpg',
      image_front_url: 'https://images.example/400.jpg',
    };

    const { result, baseUrl } = await findProduct(
      createHandler(200, createFoundBody(product, status))
    );

    expect(result).toEqual({
      status: 'found',
      product: {
        name: 'Crème dessert',
        brand: 'Exemple',
        allergens: ['en:milk'],
        traces: ['en:nuts', 'fr:avoine'],
        ingredientsText: '_Lait_, sucre',
        language: 'fr',
        englishText: 'Milk, sugar',
        ingredientTags: ['en:milk', 'en:sugar'],
        sourceUrl: `${baseUrl}/product/${BARCODE}`,
        imageUrl: 'https://images.example/200.jpg',
        editedAt: '2023-11-14T22:13:20.000Z',
      },
    });
  }
);

test.each([
  [
    'no fields',
    {},
    { name: null, allergens: [], ingredientsText: '', language: '', editedAt: null },
  ],
  ['null fields', { traces_tags: null, last_modified_t: null }, { traces: [], editedAt: null }],
  ['no ingredient language', { lang: 'it' }, { language: 'it' }],
  ['a numeric name', { product_name: 1664 }, { name: '1664' }],
  [
    'a time as a string',
    { last_modified_t: '1700000000' },
    { editedAt: '2023-11-14T22:13:20.000Z' },
  ],
  ['a non-numeric time', { last_modified_t: 'unknown' }, { editedAt: null }],
  ['an out-of-range time', { last_modified_t: 1e18 }, { editedAt: null }],
  [
    'only a large picture',
    { image_front_url: 'https://a.example/1.jpg' },
    { imageUrl: 'https://a.example/1.jpg' },
  ],
  ['an http picture', { image_front_url: 'http://a.example/1.jpg' }, { imageUrl: null }],
  ['a file picture', { image_front_url: 'file:///1.jpg' }, { imageUrl: null }],
  ['repeated tags', { allergens_tags: ['en:milk', 'en:milk'] }, { allergens: ['en:milk'] }],
  ['a null among the tags', { allergens_tags: [null, 'en:milk'] }, { allergens: ['en:milk'] }],
  ['tags as a string', { traces_tags: 'en:milk, en:eggs' }, { traces: ['en:milk', 'en:eggs'] }],
])('reads a product with %s', async (_description, fields, expectedProduct) => {
  const { result } = await findProduct(createHandler(200, createFoundBody(fields)));

  expect(result).toMatchObject({ status: 'found', product: expectedProduct });
});

test.each([
  ['an unknown barcode', NOT_FOUND_BODY],
  ['another product type', { result: { id: 'product_found_with_a_different_product_type' } }],
  ['a version 2 response', { status: 0, status_verbose: 'product not found' }],
])('a 404 for %s is notFound', async (_description, body) => {
  const { result } = await findProduct(createHandler(404, body));

  expect(result).toEqual({ status: 'notFound' });
});

test.each([
  [429, HTML_BODY],
  [503, HTML_BODY],
  [200, HTML_BODY],
  [404, HTML_BODY],
  [404, { error: 'no such route' }],
  [200, '{"product": {"allergens_tags": ["en:mi'],
  [200, {}],
])('a %d with the body %j is unavailable', async (httpStatus, body) => {
  const { result } = await findProduct(createHandler(httpStatus, body));

  expect(result).toEqual({ status: 'unavailable' });
});

test('a timeout is unavailable', async () => {
  const { result } = await findProduct(() => undefined, 50);

  expect(result).toEqual({ status: 'unavailable' });
});

test('times out while a server keeps sending bytes', async () => {
  const { result } = await findProduct((_request, response) => {
    const intervalId = setInterval(() => response.write(' '), 20);
    response.on('close', () => clearInterval(intervalId));
  }, 200);

  expect(result).toEqual({ status: 'unavailable' });
});

test('a reset connection is unavailable', async () => {
  const { result } = await findProduct(request => request.socket.destroy());

  expect(result).toEqual({ status: 'unavailable' });
});
