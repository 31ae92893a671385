import type { Unsubscribe } from './core';

export type PageFailure = 'timeout' | 'refused' | 'notFound' | 'tooLarge' | 'failed';

export type PageResult =
  | {
      status: 'fetched';
      html: string;
      /** The URL after redirects. */
      finalUrl: string;
    }
  | { status: PageFailure };

export interface PageFetcher {
  fetchPage(url: string): Promise<PageResult>;
}

export interface PhotoDownloader {
  /** Downloads `url` to a temporary file, which exists until `consumeFile` settles. */
  downloadPhoto<TResult>(
    url: string,
    consumeFile: (fileUri: string) => Promise<TResult>
  ): Promise<TResult>;
}

/** Receives the text or link that another app shares with this one. */
export interface ShareReceiver {
  /** Returns the pending share once, and null afterwards. */
  takeSharedText(): string | null;
  /** Calls `listener` whenever a share may have arrived. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface RecipeServices {
  pageFetcher: PageFetcher;
  photoDownloader: PhotoDownloader;
  shareReceiver: ShareReceiver;
}
