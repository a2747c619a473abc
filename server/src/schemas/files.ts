import { z } from 'zod';

export interface UploadedFile {
  fileName: string;
  content: Buffer;
}

/** The `response` of a route that sends a file. The extension of `fileName` sets the media type. */
export const fileResponseSchema = z.object({
  fileName: z.string(),
  content: z.custom<Buffer>(Buffer.isBuffer),
});
export type FileResponse = z.infer<typeof fileResponseSchema>;
