import { z } from 'zod';

/** Ids appear in file names, so the pattern excludes dots and path separators. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,80}$/);

/** `<recordId>.<photoId>.jpg` */
export const photoNameSchema = z.string().regex(/^[A-Za-z0-9-]{1,80}\.[A-Za-z0-9-]{1,80}\.jpg$/);

/** A UTC instant, as returned by `Date.prototype.toISOString`. */
export const instantSchema = z.iso.datetime({ precision: 3 });

/** `YYYY-MM-DD`, read as a date in the device's time zone. */
export const calendarDateSchema = z.iso.date();

/** `HH:mm`, read as a time in the device's time zone. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });
