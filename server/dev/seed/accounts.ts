import { hash } from 'argon2';

import type { SeedAccounts, SeedContext } from './types.js';
import { type UserRow, users } from '../../src/models/users.js';
import { getSingleRow } from '../../src/utils/queries.js';

const SEED_PASSWORD = 'gurtok-dev';

type UserValues = Pick<
  typeof users.$inferInsert,
  'displayName' | 'roles' | 'phone' | 'passwordHash'
>;

export async function insertSeedUser(
  { database, clock }: SeedContext,
  accountName: string,
  values: UserValues,
): Promise<UserRow> {
  const createdAt = clock.getNow();
  const email = `${accountName}@gurtok.example`;
  return getSingleRow(
    await database
      .insert(users)
      .values({ ...values, email, emailVerifiedAt: createdAt, createdAt })
      .returning(),
  );
}

export function createSamplePhone(index: number): string {
  return `+38067000${String(index).padStart(4, '0')}`;
}

/** Creates the accounts that the dev entry offers as test logins. */
export async function seedAccounts(context: SeedContext): Promise<SeedAccounts> {
  const passwordHash = await hash(SEED_PASSWORD);
  let accountCount = 0;

  function insertAccount(
    accountName: string,
    displayName: string,
    roles: UserRow['roles'],
  ): Promise<UserRow> {
    accountCount += 1;
    return insertSeedUser(context, accountName, {
      displayName,
      roles,
      passwordHash,
      phone: createSamplePhone(accountCount),
    });
  }

  return {
    owner: await insertAccount('owner', 'Олена Коваль', ['coach']),
    coach: await insertAccount('coach', 'Андрій Бондар', ['coach']),
    tutor: await insertAccount('tutor', 'Наталія Шевчук', ['coach']),
    parent: await insertAccount('parent', 'Ірина Мельник', ['parent']),
    student: await insertAccount('student', 'Тарас Гнатюк', ['student']),
  };
}
