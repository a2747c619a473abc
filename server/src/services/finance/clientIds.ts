import { RuleError } from '../../utils/errors.js';

/**
 * Returns the row that an earlier request stored under a client-generated id. Refuses an id that
 * belongs to another membership's record.
 */
export function requireReplayedRow<Row extends { membershipId: string }>(
  [row]: Row[],
  request: { id: string; membershipId: string },
): Row {
  if (row?.membershipId !== request.membershipId) {
    throw new RuleError(
      'record_id_in_use',
      `id=${request.id} is in use outside membershipId=${request.membershipId}`,
    );
  }
  return row;
}
