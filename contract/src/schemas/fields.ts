import * as v from 'valibot';
import { PIN_PATTERN } from '../credentials';
import { isLocalDate } from '../dates';
import { MAX_PAGE_SIZE } from '../limits';

export const UuidSchema = v.pipe(v.string(), v.uuid('must be a UUID'), v.toLowerCase());

export const MoneySchema = v.pipe(v.string(), v.regex(/^-?\d+\.\d{2}$/));

export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const LocalDateSchema = v.pipe(
  v.string(),
  v.description("YYYY-MM-DD in the deployment's time zone."),
  v.check(isLocalDate, 'must be a date as YYYY-MM-DD'),
);

export const PinSchema = v.pipe(v.string(), v.regex(PIN_PATTERN, 'must be 4 to 6 digits'));

/** Free text from a request. PostgreSQL cannot store the NUL character. */
export function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.maxLength(maxLength, `must have at most ${maxLength} characters`),
    v.excludes('\0', 'must not contain a NUL character'),
  );
}

/** One form field as typed. The parser for that field decides whether it is valid. */
export const InputSchema = createTextSchema(200);

/** An integer query parameter. */
export function createIntegerParameterSchema(min: number, max: number) {
  const message = `must be an integer from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.description(`An integer from ${min} to ${max}.`),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

export const PageQuerySchema = v.object({
  cursor: v.optional(v.pipe(UuidSchema, v.description('next_cursor of the previous page.'))),
  limit: v.optional(createIntegerParameterSchema(1, MAX_PAGE_SIZE)),
});
export type PageQuery = v.InferOutput<typeof PageQuerySchema>;

export function createPageSchema<Item extends v.GenericSchema>(itemSchema: Item) {
  return v.object({ items: v.array(itemSchema), next_cursor: v.nullable(v.string()) });
}

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export const IdParamsSchema = v.object({ id: UuidSchema });
