import type { IncomingMessage } from 'node:http';
import { buffer as readStream } from 'node:stream/consumers';
import { URL, type URLSearchParams } from 'node:url';

import { CloudError, type CloudFile } from '@/services/sync';

import { startLoopbackServer } from './loopbackServer';
import {
  createFakeCloudAccount,
  type FakeCloudAccount,
} from '../../dev/fakes/sync/fakeCloudAccount';

export const ACCESS_TOKEN = 'test-token';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': 'Authorization, Cache-Control, Content-Type',
};

/** An error response in Drive's format. */
export class DriveFault extends Error {
  constructor(
    readonly status: number,
    readonly reason: string
  ) {
    super(`status=${status} reason=${reason}`);
  }
}

function assertRequest(condition: unknown, reason: string, status = 400): asserts condition {
  if (!condition) {
    throw new DriveFault(status, reason);
  }
}

/** Drive omits the checksum and size unless `fields` asks for them. */
function toResource({ id, name, revision, size }: CloudFile, query: URLSearchParams) {
  return {
    id,
    name,
    md5Checksum: query.get('fields')?.includes('md5Checksum') ? revision : undefined,
    size: query.get('fields')?.includes('size') ? String(size) : undefined,
  };
}

function parseMultipartUpload(contentType: string | undefined, body: Buffer) {
  const [, boundary] = /^multipart\/related; boundary=(.+)$/.exec(contentType ?? '') ?? [];
  const [, metadataPart, mediaPart, terminator] = `\r\n${body.toString('latin1')}`.split(
    `\r\n--${boundary}`
  );
  assertRequest(metadataPart && mediaPart && terminator === '--', 'badContent');
  const getContent = (part: string) => part.slice(part.indexOf('\r\n\r\n') + 4);
  const { name, parents } = JSON.parse(getContent(metadataPart));
  assertRequest(parents?.[0] === 'appDataFolder', 'insufficientScopes', 403);
  return { name: name as string, bytes: Buffer.from(getContent(mediaPart), 'latin1') };
}

/** Starts a fake of the part of Drive v3 that the adapter uses. */
export async function startDriveServer() {
  const firstAccount = createFakeCloudAccount();
  const state = {
    account: firstAccount,
    accountsByToken: new Map([[ACCESS_TOKEN, firstAccount]]),
    maxPageSize: 1000,
    /** Each of the next requests fails with one of these. A null lets its request through. */
    faults: [] as (DriveFault | null)[],
    requests: [] as string[],
  };
  const remainingPages = new Map<string, { items: object[]; cursor: string }>();

  function takePage(items: object[], cursor: string, query: URLSearchParams) {
    const pageSize = Math.min(Number(query.get('pageSize') ?? 100), state.maxPageSize);
    if (items.length <= pageSize) {
      return { items, newStartPageToken: cursor };
    }
    const nextPageToken = `page-${remainingPages.size}`;
    remainingPages.set(nextPageToken, { items: items.slice(pageSize), cursor });
    return { items: items.slice(0, pageSize), nextPageToken };
  }

  function listPage(account: FakeCloudAccount, query: URLSearchParams) {
    assertRequest(query.get('spaces') === 'appDataFolder', 'insufficientScopes', 403);
    const pageToken = query.get('pageToken');
    const remainder = remainingPages.get(pageToken ?? '');
    if (remainder) {
      return takePage(remainder.items, remainder.cursor, query);
    }
    const { isComplete, files, removedFileIds, cursor } = account.listFiles(pageToken);
    assertRequest(pageToken === null || !isComplete, 'invalid');
    const resources = files.map(file => toResource(file, query));
    const changes = [
      ...resources.map(file => ({ fileId: file.id, file })),
      ...removedFileIds.map(fileId => ({ fileId })),
    ];
    return takePage(isComplete ? resources : changes, cursor, query);
  }

  function routeRequest(request: IncomingMessage, body: Buffer): object | null {
    const { pathname, searchParams: query } = new URL(request.url!, server.baseUrl);
    const [, fileId = ''] = /files\/(.+)$/.exec(pathname) ?? [];
    const route = `${request.method} ${pathname.replace(/files\/.+$/, 'files/:id')}`;
    state.requests.push(route);
    const fault = state.faults.shift();
    if (fault) {
      throw fault;
    }
    const account = state.accountsByToken.get(
      request.headers.authorization?.replace('Bearer ', '') ?? ''
    );
    assertRequest(account, 'authError', 401);
    const file = account.files.get(fileId)!;
    assertRequest(!fileId || file, 'notFound', 404);

    switch (route) {
      case 'GET /drive/v3/about':
        return { user: { permissionId: account.id } };
      case 'GET /drive/v3/changes/startPageToken':
        return { startPageToken: account.listFiles(null).cursor };
      case 'GET /drive/v3/changes': {
        const { items, ...tokens } = listPage(account, query);
        return { changes: items, ...tokens };
      }
      case 'GET /drive/v3/files': {
        const { items, nextPageToken } = listPage(account, query);
        return { files: items, nextPageToken };
      }
      case 'GET /drive/v3/files/:id':
        return query.get('alt') === 'media' ? Buffer.from(file.bytes) : toResource(file, query);
      case 'POST /upload/drive/v3/files': {
        assertRequest(query.get('uploadType') === 'multipart', 'invalid');
        const { name, bytes } = parseMultipartUpload(request.headers['content-type'], body);
        return toResource(account.writeFile(name, bytes), query);
      }
      case 'PATCH /upload/drive/v3/files/:id':
        assertRequest(query.get('uploadType') === 'media', 'invalid');
        return toResource(account.writeFile(file.name, body, fileId), query);
      case 'DELETE /drive/v3/files/:id':
        account.deleteFile(fileId);
        return null;
      default:
        throw new DriveFault(404, 'notFound');
    }
  }

  const server = await startLoopbackServer(async (request, response) => {
    const body = await readStream(request);
    try {
      const result = request.method === 'OPTIONS' ? null : routeRequest(request, body);
      response.writeHead(result ? 200 : 204, CORS_HEADERS);
      response.end(!result || Buffer.isBuffer(result) ? result : JSON.stringify(result));
    } catch (error) {
      const { status = 500, reason } =
        error instanceof CloudError
          ? new DriveFault(403, 'storageQuotaExceeded')
          : (error as DriveFault);
      response.writeHead(status, CORS_HEADERS);
      response.end(JSON.stringify({ error: { code: status, errors: [{ reason }] } }));
    }
  });
  return Object.assign(state, server);
}

export type DriveServer = Awaited<ReturnType<typeof startDriveServer>>;
