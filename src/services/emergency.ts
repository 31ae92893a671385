import type { PaperSize } from '@/domain/emergency/regionDefaults';

export interface Dialer {
  /** Rejects when the call does not start: there is no dialer, or the iOS prompt was cancelled. */
  dialNumber(dialString: string): Promise<void>;
}

/** Keeps the screen on while any `tag` holds the lock. */
export interface WakeLock {
  acquireLock(tag: string): Promise<void>;
  releaseLock(tag: string): Promise<void>;
}

export interface Alarm {
  /** Vibrates, and announces `text` to a screen reader. */
  signalAlarm(text: string): void;
}

export interface PrintableDocument {
  fileName: string;
  html: string;
  paperSize: PaperSize;
  /** The margin that the `@page` rule in `html` sets, for a renderer that ignores the rule. */
  marginPoints: number;
}

export interface DocumentExporter {
  /** Prints `document` to a PDF in the cache directory and opens the share sheet. */
  sharePdf(document: PrintableDocument): Promise<void>;
}

export interface EmergencyServices {
  alarm: Alarm;
  dialer: Dialer;
  wakeLock: WakeLock;
  documentExporter: DocumentExporter;
}
