import { z } from 'zod';

import {
  clientIdSchema,
  idSchema,
  instantSchema,
  noteSchema,
  sequenceCursorSchema,
} from './common.js';

export const announcementSchema = z
  .object({
    id: z.string(),
    clubId: z.string(),
    clubName: z.string(),
    groupName: z.string().nullable().describe('Null for the whole club'),
    authorName: z.string().nullable().describe("Null once the author's account is deleted"),
    text: z.string(),
    canDelete: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Announcement' });
export type Announcement = z.infer<typeof announcementSchema>;

export const announcementQuerySchema = z.object({
  clubId: idSchema.optional(),
  cursor: sequenceCursorSchema.optional(),
});
export type AnnouncementQuery = z.infer<typeof announcementQuerySchema>;

export const announcementPageSchema = z
  .object({
    items: z.array(announcementSchema),
    nextCursor: z.string().nullable(),
    canPost: z.boolean().describe('Whether the user coaches at `clubId`'),
  })
  .meta({ id: 'AnnouncementPage' });
export type AnnouncementPage = z.infer<typeof announcementPageSchema>;

export const createAnnouncementSchema = z
  .object({
    id: clientIdSchema,
    clubId: idSchema,
    groupId: idSchema.nullish(),
    text: noteSchema.min(1),
  })
  .meta({ id: 'CreateAnnouncementInput' });
export type CreateAnnouncementInput = z.infer<typeof createAnnouncementSchema>;

const announcementAudienceSchema = z
  .object({
    groupId: z.string().nullable().describe('Null for the whole club'),
    groupName: z.string().nullable(),
    studentCount: z.int(),
    reachableStudentCount: z.int().describe('Students who have a guardian with an account'),
  })
  .meta({ id: 'AnnouncementAudience' });
export type AnnouncementAudience = z.infer<typeof announcementAudienceSchema>;

export const announcementAudienceListSchema = z
  .object({ items: z.array(announcementAudienceSchema) })
  .meta({ id: 'AnnouncementAudienceList' });
