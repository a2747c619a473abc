import { z } from 'zod';

import type { BoundingBox } from '../utils/geometry.js';

const latitudeSchema = z.coerce.number<string>().min(-90).max(90);
const longitudeSchema = z.coerce.number<string>().min(-180).max(180);

export const originShape = { lat: latitudeSchema.optional(), lng: longitudeSchema.optional() };

/** Pass to `superRefine` on an object with `originShape`. */
export function validateOrigin(
  { lat, lng }: { lat?: number; lng?: number },
  context: z.RefinementCtx,
): void {
  if ((lat === undefined) === (lng === undefined)) return;
  const missingField = lat === undefined ? 'lat' : 'lng';
  context.addIssue({ code: 'custom', path: [missingField], message: 'origin_incomplete' });
}

export const boundingBoxSchema = z
  .string()
  .max(120)
  .regex(/^[^,\s]+(,[^,\s]+){3}$/, 'bounding_box_invalid')
  .describe('`west,south,east,north` in degrees')
  .transform((text) => text.split(','))
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .transform(([west, south, east, north]): BoundingBox => ({ west, south, east, north }))
  .refine((box) => box.west <= box.east && box.south <= box.north, 'bounding_box_invalid');

/** For `z.preprocess`: Express yields a string for a key that occurs once. */
export function wrapInArray(value: unknown): unknown {
  return typeof value === 'string' ? [value] : value;
}

/** For `z.preprocess`: accepts `key=a,b` as well as `key=a&key=b`. */
export function splitAtCommas(value: unknown): unknown {
  return typeof value === 'string' ? value.split(',') : value;
}
