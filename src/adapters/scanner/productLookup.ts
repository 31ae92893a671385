import { create as createHttpClient } from 'axios';

import type { LookupResult, ProductLookup } from '@/services/scanner';

import { parseProductResponse, PRODUCT_FIELDS } from './productResponse';

const DEFAULT_TIMEOUT_MS = 10_000;

interface ProductLookupOptions {
  baseUrl: string;
  appVersion: string;
  contactEmail: string;
  timeoutMs?: number;
}

export function createProductLookup({
  baseUrl,
  appVersion,
  contactEmail,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ProductLookupOptions): ProductLookup {
  const httpClient = createHttpClient({
    baseURL: baseUrl,
    headers: { 'User-Agent': `Pipkin/${appVersion} (${contactEmail})` },
    // React Native sends stored cookies by default, which would link a family's lookups.
    withCredentials: false,
    validateStatus: null,
  });

  function findProduct(barcode: string): Promise<LookupResult> {
    const sourceUrl = httpClient.getUri({ url: `/product/${barcode}` });
    return httpClient
      .get<unknown>(`/api/v3.6/product/${barcode}.json?fields=${PRODUCT_FIELDS.join()}`, {
        // On iOS axios's `timeout` limits only the idle time between two packets.
        signal: AbortSignal.timeout(timeoutMs),
      })
      .then(
        response => parseProductResponse(response.status, response.data, sourceUrl),
        () => ({ status: 'unavailable' })
      );
  }

  return { findProduct };
}
