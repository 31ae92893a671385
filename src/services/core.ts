import type { ComponentType } from 'react';

import type { Settings } from '@/schemas/settings';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  selectRows<TRow>(sql: string, parameters: SqlValue[]): Promise<TRow[]>;
  close(): Promise<void>;
}

export interface Clock {
  getNow(): Date;
}

interface IdGenerator {
  createId(): string;
}

export interface Logger {
  /** `operation` is a constant that names the failed step. It never holds family data. */
  logError(operation: string, error: unknown): void;
}

export interface DeviceInfo {
  appVersion: string;
  /** The BCP 47 tag by which dates are formatted. */
  languageTag: string;
  /** The ISO 3166-1 code of the device's region setting. */
  regionCode: string | null;
  uses24HourClock: boolean;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  /** Calls `listener` when the state changes, not on subscription. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface SystemUi {
  hideSplashScreen(): void;
  /** Applies to native views, such as pickers and the iOS keyboard, and to `useColorScheme`. */
  setAppearance(appearance: Settings['appearance']): void;
  setRootBackgroundColor(color: string): Promise<void>;
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens the system's share sheet with `text`. */
  shareText(text: string): Promise<void>;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface PhotoPickerOptions {
  source: 'camera' | 'library';
  crop: 'none' | 'square' | 'free';
}

export type PhotoPickerResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' | 'failed' };

export interface PhotoPicker {
  pickPhoto(options: PhotoPickerOptions): Promise<PhotoPickerResult>;
}

export interface PhotoStorage {
  /** Stores a copy of the local image at `sourceUri`, resized to at most 1200 px. */
  importPhoto(sourceUri: string, photoName: string): Promise<void>;
  /** Returns null when the file is not on this device. */
  getPhotoUri(photoName: string): Promise<string | null>;
  /** Returns the photo as a `data:` URI, or null when the file is not on this device. */
  readDataUri(photoName: string): Promise<string | null>;
  readBytes(photoName: string): Promise<Uint8Array>;
  writeBytes(photoName: string, bytes: Uint8Array): Promise<void>;
  listPhotoNames(): Promise<string[]>;
  deletePhoto(photoName: string): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

export interface CoreServices {
  openSqlConnection(): Promise<SqlConnection>;
  /** Deletes the cached copies of picked photos, exported PDFs and backup files. */
  deleteTemporaryFiles(): Promise<void>;
  clock: Clock;
  idGenerator: IdGenerator;
  logger: Logger;
  deviceInfo: DeviceInfo;
  appLifecycle: AppLifecycle;
  connectivity: Connectivity;
  systemUi: SystemUi;
  clipboard: Clipboard;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  /** A modal picker that is visible while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
