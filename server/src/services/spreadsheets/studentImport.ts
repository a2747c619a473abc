import { countBy, sumBy } from 'es-toolkit';

import { listActiveGroups, loadStudentIndex } from './clubRecords.js';
import { type ImportPlan, planImport } from './importPlan.js';
import { type ImportTable, readImportTable } from './importTable.js';
import { loadTargets, type Target } from './importTargets.js';
import { writeEnrollments } from './importWriter.js';
import { type ParsedRow, parseRows } from './rowParser.js';
import { runInTransaction, type UserContext } from '../../config/context.js';
import { spreadsheets } from '../../locales/spreadsheets.js';
import type { GroupRow } from '../../models/groups.js';
import type { UploadedFile } from '../../schemas/files.js';
import type { ImportOptions, ImportPreview, ImportSummary } from '../../schemas/imports.js';
import { RuleError } from '../../utils/errors.js';
import { type ClubSettings, getClubSettings } from '../clubSettings.js';
import { lockClub, lockGroups } from '../locks.js';

const DEFAULT_PASS_VALID_DAYS = 30;
const DEFAULT_PASS_BILLING_MODE = 'pass';

async function parseFile(
  { today, currency }: ClubSettings,
  activeGroups: GroupRow[],
  file: UploadedFile,
  options: ImportOptions,
): Promise<Omit<ImportTable, 'rows'> & { rows: ParsedRow[] }> {
  const { dateOrder, passValidDays = DEFAULT_PASS_VALID_DAYS } = options;
  const table = await readImportTable(
    file,
    options,
    activeGroups.map(({ name }) => name),
  );
  const rows = table.layout.hasNameColumn
    ? await parseRows(table, { today, currency, dateOrder, passValidDays })
    : [];
  return { ...table, rows };
}

function summarizePlan({ rows, enrollments }: ImportPlan, currency: string): ImportSummary {
  const { existing = 0, faulty = 0 } = countBy(rows, ({ status }) => status);
  return {
    rowCounts: { new: enrollments.length, existing, faulty },
    studentCount: new Set(enrollments.map(({ student }) => student)).size,
    openingDebtMinor: sumBy(enrollments, ({ row }) => row.openingDebtMinor),
    passCount: enrollments.filter(({ row }) => row.pass).length,
    currency,
  };
}

function assertImportable({ rows }: ImportPlan, targets: Target[], options: ImportOptions): void {
  const faultyRow = rows.find(({ status }) => status === 'faulty');
  if (faultyRow && !options.skipsFaultyRows) {
    throw new RuleError(
      'import_has_faulty_rows',
      `rowNumber=${faultyRow.rowNumber} is faulty and skipsFaultyRows is not set`,
    );
  }
  const fullTarget = targets.find(({ isOverCapacity }) => isOverCapacity);
  if (fullTarget) {
    const { groupId, name, memberCount, capacity } = fullTarget;
    throw new RuleError(
      'import_capacity_exceeded',
      `groupId=${groupId} would have memberCount=${memberCount}, above capacity=${capacity}`,
      { values: { name, memberCount } },
    );
  }
}

/** Describes what `importStudents` would do with the same arguments. Stores nothing. */
export async function previewImport(
  context: UserContext,
  clubId: string,
  file: UploadedFile,
  options: ImportOptions = {},
): Promise<ImportPreview> {
  const { passValidDays = DEFAULT_PASS_VALID_DAYS, passBillingMode = DEFAULT_PASS_BILLING_MODE } =
    options;
  const club = await getClubSettings(context, clubId);
  const activeGroups = await listActiveGroups(context, clubId);
  const table = await parseFile(club, activeGroups, file, options);
  const { targets, targetsByKey } = await loadTargets(context, activeGroups, options);
  const plan = await planImport(table, await loadStudentIndex(context, clubId), targetsByKey);

  const messages = spreadsheets[context.language].issues;
  const hasUndatedPass = plan.enrollments.some(({ row }) => row.hasDefaultPassExpiry);
  const hasMonthlyPass = plan.enrollments.some(({ row, target }) => row.pass && target.isMonthly);
  return {
    layout: table.layout,
    summary: summarizePlan(plan, club.currency),
    groups: plan.groups,
    targets,
    rows: plan.rows.map((row) => ({
      ...row,
      issues: row.issues.map((issue) => ({ ...issue, message: messages[issue.code] })),
    })),
    hasAmbiguousDates: plan.rows.some(({ issues }) =>
      issues.some(({ code }) => code === 'date_ambiguous'),
    ),
    passValidDays: hasUndatedPass ? passValidDays : null,
    passBillingMode: hasMonthlyPass ? passBillingMode : null,
  };
}

/** Adds the new rows of `file` in one transaction. The club's lock serializes parallel imports. */
export async function importStudents(
  userContext: UserContext,
  clubId: string,
  file: UploadedFile,
  options: ImportOptions = {},
): Promise<ImportSummary> {
  const { passBillingMode = DEFAULT_PASS_BILLING_MODE } = options;
  const club = await getClubSettings(userContext, clubId);
  const table = await parseFile(club, await listActiveGroups(userContext, clubId), file, options);
  if (!table.layout.hasNameColumn) {
    throw new RuleError('import_name_column_missing', 'columnFields has no name field');
  }

  return runInTransaction(userContext, async (context) => {
    await lockClub(context, clubId);
    const groupIds = (await listActiveGroups(context, clubId)).map(({ id }) => id);
    const activeGroups = (await lockGroups(context, groupIds)).filter(
      ({ archivedAt }) => !archivedAt,
    );
    const { targets, targetsByKey } = await loadTargets(context, activeGroups, options);
    const plan = await planImport(table, await loadStudentIndex(context, clubId), targetsByKey);
    assertImportable(plan, targets, options);
    await writeEnrollments(
      context,
      { clubId, today: club.today, passBillingMode },
      plan.enrollments,
    );
    return summarizePlan(plan, club.currency);
  });
}
