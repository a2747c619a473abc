import { z } from 'zod';

import { durationMinSchema, idSchema, nameSchema, priceMinorSchema, timeSchema } from './common.js';
import { groupTypeSchema, priceUnitSchema } from './enums.js';
import { passTypeSchema } from './passTypes.js';

const MAX_AGE = 120;
const MAX_CAPACITY = 1_000;
const MAX_SLOT_COUNT = 28;

const ageSchema = z.int().min(0).max(MAX_AGE);

const slotInputSchema = z
  .object({
    id: idSchema.optional().describe('The existing slot that this one updates'),
    weekday: z.int().min(1).max(7).describe('1 is Monday'),
    startTime: timeSchema,
    durationMin: durationMinSchema,
  })
  .meta({ id: 'ScheduleSlotInput' });
export type ScheduleSlotInput = z.infer<typeof slotInputSchema>;

const groupFieldsSchema = z.object({
  name: nameSchema,
  ageMin: ageSchema,
  ageMax: ageSchema,
  capacity: z.int().min(1).max(MAX_CAPACITY).nullish().describe('Required for `groupType=group`'),
  priceMinor: priceMinorSchema,
  priceUnit: priceUnitSchema,
  slots: z.array(slotInputSchema).max(MAX_SLOT_COUNT).optional().describe('The whole schedule'),
});

export const createGroupSchema = groupFieldsSchema
  .extend({ clubId: idSchema, groupType: groupTypeSchema.optional() })
  .meta({
    id: 'CreateGroupInput',
    description: '`groupType=individual` ignores `capacity`, `priceUnit` and `slots`',
  });
export type CreateGroupInput = z.infer<typeof createGroupSchema>;

export const updateGroupSchema = groupFieldsSchema.partial().meta({ id: 'UpdateGroupInput' });
export type UpdateGroupInput = z.infer<typeof updateGroupSchema>;

const slotSchema = z
  .object({ id: z.string(), weekday: z.int(), startTime: z.string(), durationMin: z.int() })
  .meta({ id: 'ScheduleSlot' });
export type ScheduleSlot = z.infer<typeof slotSchema>;

export const groupSchema = z
  .object({
    id: z.string(),
    clubId: z.string(),
    name: z.string(),
    groupType: groupTypeSchema,
    ageMin: z.int(),
    ageMax: z.int(),
    capacity: z.int().nullable(),
    remainingCapacity: z.int().nullable().describe('`capacity` minus active memberships'),
    priceMinor: z.int(),
    priceUnit: priceUnitSchema,
    currency: z.string(),
    archived: z.boolean(),
    slots: z.array(slotSchema),
    passTypes: z.array(passTypeSchema),
  })
  .meta({ id: 'Group' });
export type Group = z.infer<typeof groupSchema>;

const managedGroupSchema = z
  .object({
    ...groupSchema.shape,
    activeMemberCount: z.int(),
    pendingApplicationCount: z.int(),
  })
  .meta({ id: 'ManagedGroup' });

export const managedGroupListSchema = z
  .object({ items: z.array(managedGroupSchema) })
  .meta({ id: 'ManagedGroupList' });
export type ManagedGroupList = z.infer<typeof managedGroupListSchema>;
