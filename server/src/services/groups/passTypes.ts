import { and, eq, isNull } from 'drizzle-orm';

import { type AppContext, runInTransaction } from '../../config/context.js';
import { passTypes } from '../../models/groups.js';
import type {
  CreatePassTypeInput,
  PassType,
  UpdatePassTypeInput,
} from '../../schemas/passTypes.js';
import { NotFoundError, RuleError } from '../../utils/errors.js';
import { getSingleRow } from '../../utils/queries.js';
import { lockGroup } from '../locks.js';

const MAX_PASS_TYPE_COUNT = 20;

export function createPassType(
  appContext: AppContext,
  request: CreatePassTypeInput,
): Promise<PassType> {
  return runInTransaction(appContext, async (context) => {
    const group = await lockGroup(context, request.groupId);
    if (group.groupType === 'individual') {
      throw new RuleError(
        'pass_type_group_required',
        `groupId=${group.id} has groupType=individual`,
      );
    }
    const passTypeCount = await context.database.$count(
      passTypes,
      and(eq(passTypes.groupId, group.id), isNull(passTypes.archivedAt)),
    );
    if (passTypeCount >= MAX_PASS_TYPE_COUNT) {
      throw new RuleError(
        'pass_type_limit_reached',
        `groupId=${group.id} has passTypeCount=${passTypeCount}`,
        { values: { limit: MAX_PASS_TYPE_COUNT } },
      );
    }
    return getSingleRow(
      await context.database
        .insert(passTypes)
        .values({ ...request, clubId: group.clubId, createdAt: context.clock.getNow() })
        .returning(),
    );
  });
}

/** Passes that are already sold keep their own name, visits and validity. */
export async function updatePassType(
  { database }: AppContext,
  passTypeId: string,
  request: UpdatePassTypeInput,
): Promise<PassType> {
  const isTarget = and(eq(passTypes.id, passTypeId), isNull(passTypes.archivedAt));
  const [passType] =
    Object.keys(request).length > 0
      ? await database.update(passTypes).set(request).where(isTarget).returning()
      : await database.select().from(passTypes).where(isTarget);
  if (!passType) throw new NotFoundError('pass type', passTypeId);
  return passType;
}

export async function archivePassType(context: AppContext, passTypeId: string): Promise<void> {
  await context.database
    .update(passTypes)
    .set({ archivedAt: context.clock.getNow() })
    .where(and(eq(passTypes.id, passTypeId), isNull(passTypes.archivedAt)));
}
