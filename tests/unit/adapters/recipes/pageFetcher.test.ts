import type { RequestListener } from 'node:http';
import { gzipSync } from 'node:zlib';

import { MAX_DOWNLOAD_BYTES } from '@/adapters/recipes/downloadLimiter';
import { createPageFetcher } from '@/adapters/recipes/pageFetcher';

import { startLoopbackServer } from '../../../support/loopbackServer';

async function fetchFromServer(
  handleRequest: RequestListener,
  { path = '/recipe', timeoutMs = 10_000 } = {}
) {
  const { baseUrl, stopServer } = await startLoopbackServer(handleRequest);
  return createPageFetcher(timeoutMs).fetchPage(`${baseUrl}${path}`).finally(stopServer);
}

test('sends the User-Agent of a browser', async () => {
  const result = await fetchFromServer((request, response) =>
    response.end(request.headers['user-agent'])
  );

  expect(result).toMatchObject({ html: expect.stringMatching(/^Mozilla\/5.0/) });
});

test('percent-encodes the URL', async () => {
  const result = await fetchFromServer((request, response) => response.end(request.url), {
    path: '/a%20b|c',
  });

  expect(result).toMatchObject({ html: '/a%20b%7Cc' });
});

test('decodes a page without a declared charset as UTF-8', async () => {
  const result = await fetchFromServer((_, response) =>
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('crème fraîche')
  );

  expect(result).toMatchObject({ html: 'crème fraîche' });
});

test('keeps the text after an invalid byte', async () => {
  const result = await fetchFromServer((_, response) =>
    response.end(Buffer.from('1 \xff egg, peanut oil', 'latin1'))
  );

  expect(result).toMatchObject({ html: '1 \ufffd egg, peanut oil' });
});

test('decodes a page in its declared charset', async () => {
  const result = await fetchFromServer((_, response) =>
    response
      .writeHead(200, { 'Content-Type': 'text/html; charset=ISO-8859-1' })
      .end(Buffer.from('½ cup crème', 'latin1'))
  );

  expect(result).toMatchObject({ html: '½ cup crème' });
});

test('returns a JSON body as text', async () => {
  const result = await fetchFromServer((_, response) => response.end('{"a":1}'));

  expect(result).toMatchObject({ html: '{"a":1}' });
});

test('follows a redirect', async () => {
  const result = await fetchFromServer((request, response) =>
    request.url === '/moved'
      ? response.end('Pancakes')
      : response.writeHead(301, { Location: '/moved' }).end()
  );

  expect(result).toMatchObject({ html: 'Pancakes' });
});

test.each([
  [403, 'refused'],
  [429, 'refused'],
  [404, 'notFound'],
  [500, 'failed'],
])('reports HTTP %i as %s', async (statusCode, expected) => {
  const result = await fetchFromServer((_, response) => response.writeHead(statusCode).end());

  expect(result).toEqual({ status: expected });
});

test('times out while a server keeps sending bytes', async () => {
  const result = await fetchFromServer(
    (_, response) => {
      const intervalId = setInterval(() => response.write('a'), 20);
      response.on('close', () => clearInterval(intervalId));
    },
    { timeoutMs: 200 }
  );

  expect(result).toEqual({ status: 'timeout' });
});

describe('a page over the size limit', () => {
  const body = Buffer.alloc(MAX_DOWNLOAD_BYTES + 1, 'a');

  test.each<[string, RequestListener]>([
    [
      'by its declared length',
      (_, response) => response.writeHead(200, { 'Content-Length': body.length }).write('a'),
    ],
    ['before an undeclared length ends', (_, response) => response.write(body)],
    [
      'after decompression',
      (_, response) => response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(body)),
    ],
  ])('is refused %s', async (_, handleRequest) => {
    expect(await fetchFromServer(handleRequest)).toEqual({ status: 'tooLarge' });
  });
});
