import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import moment from 'moment-timezone';
import Papa from 'papaparse';
import { z } from 'zod';

import { createTextSchema } from '../../schemas/common.js';
import { placeTypeSchema } from '../../schemas/places.js';

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

const textSchema = createTextSchema(300);
const numberSchema = z.string().trim().min(1).transform(Number);

const placeRecordSchema = z
  .object({
    place_type: placeTypeSchema,
    name: textSchema.min(1),
    name_en: textSchema,
    aliases: createTextSchema(2_000),
    city: textSchema,
    region: textSchema,
    lat: numberSchema.pipe(z.number().min(-90).max(90)),
    lng: numberSchema.pipe(z.number().min(-180).max(180)),
    population: z.string().transform(Number).pipe(z.int32().min(0)),
    time_zone: textSchema.refine(
      (name) => name === '' || moment.tz.zone(name) !== null,
      'Unknown time zone',
    ),
  })
  .transform(({ place_type, name_en, aliases, time_zone, ...fields }) => ({
    ...fields,
    placeType: place_type,
    nameEn: name_en || fields.name,
    aliases: aliases.split('|').filter(Boolean),
    timeZone: time_zone || null,
  }));
export type PlaceRecord = z.infer<typeof placeRecordSchema>;

/** Reads a plain or gzipped CSV file in the format of docs/places.md. Throws at the first invalid row. */
export async function readPlaceFile(filePath: string | URL): Promise<PlaceRecord[]> {
  const content = await readFile(filePath);
  const isGzipped = content.subarray(0, GZIP_SIGNATURE.length).equals(GZIP_SIGNATURE);
  const text = new TextDecoder('utf-8', { fatal: true }).decode(
    isGzipped ? gunzipSync(content) : content,
  );
  const { data: rows } = Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true });
  if (rows.length === 0) throw new Error(`filePath=${filePath} has no rows`);

  return rows.map((row, index) => {
    const result = placeRecordSchema.safeParse(row);
    if (result.success) return result.data;
    throw new Error(
      `filePath=${filePath} is invalid at rowNumber=${index + 2}:\n${z.prettifyError(result.error)}`,
    );
  });
}
