import { z } from 'zod';

/** Identifiers name directories, so they cannot contain a path separator or a dot. */
export const idSchema = z.string().regex(/^[\w-]+$/);

/** A non-negative decimal, stored as text so that money never becomes a float. */
export const decimalSchema = z.string().regex(/^\d+(\.\d+)?$/);

/** An instant in UTC, as `Date.toISOString` writes it. */
export const timestampSchema = z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/);

/** A local calendar date, `YYYY-MM-DD`, which never shifts with the time zone. */
export const calendarDateSchema = z.iso.date();

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** Relative to the data directory, because iOS changes the container path on update. */
export const relativePathSchema = z.string().regex(/^([\w-]+\/)*[\w-][\w.-]*$/);
