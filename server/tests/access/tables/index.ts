import { ACCOUNT_ACCESS } from './accounts.js';
import { ATTENDANCE_ACCESS } from './attendance.js';
import { CLUB_ACCESS } from './clubs.js';
import { ENROLLMENT_ACCESS } from './enrollment.js';
import { FINANCE_ACCESS } from './finance.js';
import { NOTIFICATION_ACCESS } from './notifications.js';
import { SCHEDULE_ACCESS } from './schedule.js';
import { SPREADSHEET_ACCESS } from './spreadsheets.js';
import { OPERATIONS } from '../support/operations.js';

const ACCESS_TABLES = [
  ACCOUNT_ACCESS,
  CLUB_ACCESS,
  ENROLLMENT_ACCESS,
  SCHEDULE_ACCESS,
  ATTENDANCE_ACCESS,
  FINANCE_ACCESS,
  NOTIFICATION_ACCESS,
  SPREADSHEET_ACCESS,
];

/**
 * A table's key is an operation id, followed by a qualifier where the operation has several rows.
 * Its value is `[allowedActors, buildInput, prepareUser]`. `buildInput(records, user)` returns the
 * `params`, `query`, `body` and `file` of a valid request. `prepareUser(user)` meets a precondition
 * that the fixture does not.
 */
export const ACCESS_ROWS = ACCESS_TABLES.flatMap(Object.entries).map(
  ([name, [allowedActors, buildInput = () => ({}), prepareUser]]) => ({
    name,
    operation: OPERATIONS[name.split(' ')[0]],
    allowedActors,
    buildInput,
    prepareUser,
  }),
);
