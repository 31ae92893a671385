import axios from 'axios';

import type { PageFailure, PageFetcher, PageResult } from '@/services/recipes';

import { MAX_DOWNLOAD_BYTES, startDownloadLimiter } from './downloadLimiter';
import { USER_AGENT } from './userAgent';
import { encodeUrl } from '../core/encodeUrl';

const PAGE_TIMEOUT_MS = 10_000;
const CHARSET_PATTERN = /charset="?([\w-]+)/i;
const REFUSAL_STATUS_CODES = [401, 402, 403, 406, 429, 451];
const NOT_FOUND_STATUS_CODES = [404, 410];

function getHttpFailure(statusCode: number): PageFailure {
  if (REFUSAL_STATUS_CODES.includes(statusCode)) {
    return 'refused';
  }
  return NOT_FOUND_STATUS_CODES.includes(statusCode) ? 'notFound' : 'failed';
}

async function fetchPage(url: string, timeoutMs: number): Promise<PageResult> {
  const limiter = startDownloadLimiter(timeoutMs);
  try {
    const { status, headers, data, request } = await axios.get<ArrayBuffer>(encodeUrl(url), {
      headers: { 'User-Agent': USER_AGENT, Accept: 'text/html,application/xhtml+xml,*/*;q=0.8' },
      // React Native drops part of a text response after one invalid byte.
      responseType: 'arraybuffer',
      // React Native stores and sends cookies by default.
      withCredentials: false,
      validateStatus: null,
      signal: limiter.signal,
      // The XMLHttpRequest adapter ignores `maxContentLength`.
      onDownloadProgress: ({ loaded, total }) => limiter.checkSize(loaded, total),
    });
    if (status >= 300) {
      return { status: getHttpFailure(status) };
    }
    // Progress events can count compressed bytes.
    if (data.byteLength > MAX_DOWNLOAD_BYTES) {
      return { status: 'tooLarge' };
    }
    const charset = CHARSET_PATTERN.exec(String(headers['content-type']))?.[1];
    const html = new TextDecoder(charset).decode(data);
    return { status: 'fetched', html, finalUrl: request.responseURL || url };
  } catch {
    return { status: limiter.signal.reason ?? 'failed' };
  } finally {
    limiter.cancelTimeout();
  }
}

export function createPageFetcher(timeoutMs = PAGE_TIMEOUT_MS): PageFetcher {
  return { fetchPage: url => fetchPage(url, timeoutMs) };
}
