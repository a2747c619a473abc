import { z } from 'zod';

const invitableStudentSchema = z
  .object({
    membershipId: z.string().describe('One of the student’s current memberships'),
    participantName: z.string(),
    guardianName: z.string().nullable(),
    guardianPhone: z.string().nullable(),
    isInvited: z.boolean().describe('The student has a usable invitation'),
  })
  .meta({ id: 'InvitableStudent' });

export const invitableStudentListSchema = z
  .object({ clubName: z.string(), items: z.array(invitableStudentSchema) })
  .meta({ id: 'InvitableStudentList' });
export type InvitableStudentList = z.infer<typeof invitableStudentListSchema>;
