import { RuleError } from '../../utils/errors.js';

/** Returns the record stored under a client-generated id, unless it is another membership's. */
export function requireOwnRecord<Row extends { id: string; membershipId: string }>(
  record: Row,
  membershipId: string,
): Row {
  if (record.membershipId !== membershipId) {
    throw new RuleError(
      'record_id_in_use',
      `id=${record.id} is in use outside membershipId=${membershipId}`,
    );
  }
  return record;
}
