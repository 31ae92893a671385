import type { AxiosRequestConfig } from 'axios';
import { strToU8 } from 'fflate';
import { z } from 'zod';

import type { CloudFile, CloudListing, CloudStore } from '@/services/sync';
import { decodeJson } from '@/sync/recordFiles';

import { concatenateBytes } from './concatenateBytes';
import {
  createDriveClient,
  ignoreStatuses,
  type DriveClient,
  type DriveOptions,
} from './driveClient';

const APP_DATA_SPACE = 'appDataFolder';
const FILE_FIELDS = 'id,name,md5Checksum,size';
const LISTING_PARAMETERS = { spaces: APP_DATA_SPACE, pageSize: 1000 };
const EXPIRED_CURSOR_STATUSES = [400, 404, 410];

const fileSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    md5Checksum: z.string().default(''),
    // Drive sends a 64-bit integer as a string.
    size: z.coerce.number().nullable().default(null),
  })
  .transform(({ md5Checksum, ...file }): CloudFile => ({ ...file, revision: md5Checksum }));
const startPageTokenSchema = z.object({ startPageToken: z.string() });
const filePageSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.string().optional(),
});
const changePageSchema = z.object({
  changes: z.array(z.object({ fileId: z.string(), file: fileSchema.optional() })),
  nextPageToken: z.string().optional(),
  newStartPageToken: z.string().optional(),
});

async function requestJson<TBody>(
  client: DriveClient,
  schema: z.ZodType<TBody>,
  request: AxiosRequestConfig
): Promise<TBody> {
  return schema.parse(decodeJson(await client.sendRequest(request)));
}

async function listAllFiles(client: DriveClient): Promise<CloudListing> {
  // Taken first, so that the change feed covers whatever is written during the listing.
  const { startPageToken } = await requestJson(client, startPageTokenSchema, {
    url: '/drive/v3/changes/startPageToken',
  });
  const files: CloudFile[] = [];
  let pageToken: string | undefined;
  do {
    const page = await requestJson(client, filePageSchema, {
      url: '/drive/v3/files',
      params: { ...LISTING_PARAMETERS, pageToken, fields: `nextPageToken,files(${FILE_FIELDS})` },
    });
    files.push(...page.files);
    pageToken = page.nextPageToken;
  } while (pageToken);
  return { isComplete: true, files, removedFileIds: [], cursor: startPageToken };
}

async function listChangedFiles(client: DriveClient, cursor: string): Promise<CloudListing> {
  const fields = `nextPageToken,newStartPageToken,changes(fileId,file(${FILE_FIELDS}))`;
  const filesById = new Map<string, CloudFile | undefined>();
  let page: z.infer<typeof changePageSchema> | undefined;
  do {
    page = await requestJson(client, changePageSchema, {
      url: '/drive/v3/changes',
      params: { ...LISTING_PARAMETERS, pageToken: page?.nextPageToken ?? cursor, fields },
    });
    page.changes.forEach(change => filesById.set(change.fileId, change.file));
  } while (page.nextPageToken);

  return {
    isComplete: false,
    files: [...filesById.values()].filter(file => file !== undefined),
    removedFileIds: [...filesById.keys()].filter(fileId => !filesById.get(fileId)),
    cursor: page.newStartPageToken ?? cursor,
  };
}

function getContentType(name: string): string {
  return name.endsWith('.jpg') ? 'image/jpeg' : 'application/json';
}

function buildCreateRequest(name: string, bytes: Uint8Array): AxiosRequestConfig {
  const boundary = `pipkin-${Math.random().toString(36).slice(2)}`;
  const head = [
    `--${boundary}`,
    'Content-Type: application/json; charset=UTF-8',
    '',
    JSON.stringify({ name, parents: [APP_DATA_SPACE] }),
    `--${boundary}`,
    `Content-Type: ${getContentType(name)}`,
    '\r\n',
  ].join('\r\n');
  return {
    method: 'POST',
    url: '/upload/drive/v3/files',
    params: { uploadType: 'multipart', fields: FILE_FIELDS },
    headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
    data: concatenateBytes([strToU8(head), bytes, strToU8(`\r\n--${boundary}--`)]),
  };
}

function getFilePath(file: CloudFile): string {
  return `/drive/v3/files/${encodeURIComponent(file.id)}`;
}

/** Google Drive's app data space, over REST v3. */
export function createDriveStore(options: DriveOptions): CloudStore {
  const client = createDriveClient(options);
  return {
    getAccountId: client.openSession,
    listFiles: async cursor => {
      const changes =
        cursor === null
          ? null
          : await listChangedFiles(client, cursor).catch(ignoreStatuses(EXPIRED_CURSOR_STATUSES));
      return changes ?? listAllFiles(client);
    },
    readFile: file =>
      client
        .sendRequest({ url: getFilePath(file), params: { alt: 'media' } })
        .catch(ignoreStatuses([404])),
    createFile: (name, bytes) => requestJson(client, fileSchema, buildCreateRequest(name, bytes)),
    updateFile: (file, bytes) =>
      requestJson(client, fileSchema, {
        method: 'PATCH',
        url: `/upload${getFilePath(file)}`,
        params: { uploadType: 'media', fields: FILE_FIELDS },
        headers: { 'Content-Type': getContentType(file.name) },
        // axios sends the whole buffer behind a typed array, and `bytes` may be a part of one.
        data: concatenateBytes([bytes]),
      }),
    deleteFile: async file => {
      await client
        .sendRequest({ method: 'DELETE', url: getFilePath(file) })
        .catch(ignoreStatuses([404]));
    },
  };
}
