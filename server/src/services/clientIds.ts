import { RuleError } from '../utils/errors.js';

/** For a client-generated `id` that identifies a record of another parent. */
export function createIdInUseError(id: string): RuleError {
  return new RuleError('record_id_in_use', `id=${id} identifies another record`);
}

/** Returns the record stored under a client-generated id, unless it is another membership's. */
export function requireOwnRecord<Row extends { id: string; membershipId: string }>(
  record: Row,
  membershipId: string,
): Row {
  if (record.membershipId !== membershipId) throw createIdInUseError(record.id);
  return record;
}
