import { z } from 'zod';

import { idSchema } from './common.js';

export const MAX_CLUB_PHOTO_COUNT = 10;

export const photoSchema = z
  .object({ id: z.string(), url: z.string(), thumbnailUrl: z.string() })
  .meta({ id: 'Photo' });
export type Photo = z.infer<typeof photoSchema>;

export const clubPhotoParamsSchema = z.object({ id: idSchema, photoId: idSchema });

export const photoOrderSchema = z
  .object({
    photoIds: z
      .array(idSchema)
      .min(1)
      .max(MAX_CLUB_PHOTO_COUNT)
      .describe('Every photo of the club, the cover first'),
  })
  .meta({ id: 'PhotoOrderInput' });
