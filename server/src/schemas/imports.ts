import { z } from 'zod';

import { idSchema, MAX_NAME_LENGTH } from './common.js';
import { billingModeSchema } from './enums.js';
import { MAX_COLUMN_COUNT } from './importLimits.js';

const MAX_GROUP_ASSIGNMENT_COUNT = 200;

const importFieldSchema = z
  .enum([
    'name',
    'lastName',
    'firstName',
    'middleName',
    'birthDate',
    'group',
    'guardianName',
    'guardianPhone',
    'guardianEmail',
    'openingDebt',
    'passVisitsLeft',
    'passValidTo',
    'status',
    'ignored',
  ])
  .meta({ id: 'ImportField' });
export type ImportField = z.infer<typeof importFieldSchema>;

const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']).meta({ id: 'DateOrder' });
export type DateOrder = z.infer<typeof dateOrderSchema>;

function hasUniqueFields(fields: ImportField[]): boolean {
  return fields.every((field, index) => field === 'ignored' || fields.indexOf(field) === index);
}

const importOptionsSchema = z
  .object({
    sheetIndex: z.int().min(0).optional(),
    headerRowNumber: z.int().min(0).optional().describe('0 means that there is no header'),
    columnFields: z
      .array(importFieldSchema)
      .max(MAX_COLUMN_COUNT)
      .refine(hasUniqueFields, 'import_field_repeated')
      .optional()
      .describe('By column index. Replaces the recognized fields'),
    groupAssignments: z
      .array(
        z.object({
          sourceName: z.string().max(MAX_NAME_LENGTH).describe('Empty for rows without a group'),
          groupId: idSchema.nullable().describe('Null means individual lessons'),
        }),
      )
      .max(MAX_GROUP_ASSIGNMENT_COUNT)
      .optional(),
    dateOrder: dateOrderSchema.optional(),
    passValidDays: z.int().min(1).max(730).optional().describe('For passes without an expiry date'),
    passBillingMode: billingModeSchema.optional(),
    skipsFaultyRows: z.boolean().optional(),
  })
  .meta({ id: 'ImportOptions' });
export type ImportOptions = z.infer<typeof importOptionsSchema>;

function parseJsonField(value: unknown, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(String(value));
  } catch {
    context.addIssue('value_invalid');
    return z.NEVER;
  }
}

export const importRequestSchema = z.object({
  options: z.preprocess(parseJsonField, importOptionsSchema).optional(),
});

const importLayoutSchema = z
  .object({
    sheetNames: z.array(z.string()),
    sheetIndex: z.int(),
    headerRowNumber: z.int(),
    leadingRows: z.array(z.object({ rowNumber: z.int(), text: z.string() })),
    hasNameColumn: z.boolean(),
    columns: z.array(
      z
        .object({
          letter: z.string(),
          header: z.string(),
          sampleValues: z.array(z.string()),
          field: importFieldSchema,
        })
        .meta({ id: 'ImportColumn' }),
    ),
  })
  .meta({ id: 'ImportLayout' });
export type ImportLayout = z.infer<typeof importLayoutSchema>;

const importIssueSchema = z
  .object({
    columnLetter: z.string().nullable().describe('Null when the file has no column for `field`'),
    field: importFieldSchema,
    value: z.string(),
    code: z.string(),
    message: z.string().describe('How to fix the value'),
  })
  .meta({ id: 'ImportIssue' });
export type ImportIssue = z.infer<typeof importIssueSchema>;

const importRowSchema = z
  .object({
    rowNumber: z.int(),
    status: z.enum(['new', 'existing', 'faulty']).meta({ id: 'ImportRowStatus' }),
    note: z.enum(['additionalGroup', 'formerStudent', 'repeatedRow']).nullable(),
    name: z.string(),
    birthDate: z.iso.date().nullable(),
    groupName: z.string(),
    guardianName: z.string().nullable(),
    guardianPhone: z.string().nullable(),
    guardianEmail: z.string().nullable(),
    openingDebtMinor: z.int(),
    pass: z.object({ visitsLeft: z.int().nullable(), validTo: z.iso.date() }).nullable(),
    isPaused: z.boolean(),
    issues: z.array(importIssueSchema),
  })
  .meta({ id: 'ImportRow' });
export type ImportRow = z.infer<typeof importRowSchema>;

const importTargetSchema = z
  .object({
    groupId: idSchema.nullable().describe('Null means individual lessons'),
    name: z.string(),
    capacity: z.int().nullable(),
    memberCount: z.int().describe('Active members after the import'),
    isOverCapacity: z.boolean(),
  })
  .meta({ id: 'ImportTarget' });
export type ImportTarget = z.infer<typeof importTargetSchema>;

const importGroupSchema = z
  .object({
    sourceName: z.string().describe('The name in the file. Empty for rows without a group'),
    rowCount: z.int(),
    target: importTargetSchema.nullable(),
  })
  .meta({ id: 'ImportGroup' });
export type ImportGroup = z.infer<typeof importGroupSchema>;

export const importSummarySchema = z
  .object({
    rowCounts: z.object({ new: z.int(), existing: z.int(), faulty: z.int() }),
    studentCount: z.int().describe('Distinct students in the new rows'),
    openingDebtMinor: z.int(),
    passCount: z.int(),
    currency: z.string(),
  })
  .meta({ id: 'ImportSummary' });
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const importPreviewSchema = z
  .object({
    layout: importLayoutSchema,
    summary: importSummarySchema,
    groups: z.array(importGroupSchema),
    targets: z.array(importTargetSchema),
    rows: z.array(importRowSchema),
    hasAmbiguousDates: z.boolean(),
    passValidDays: z.int().nullable().describe('Null unless a new pass has no expiry date'),
    passBillingMode: billingModeSchema
      .nullable()
      .describe('Null unless a new pass is in a group with a monthly price'),
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.infer<typeof importPreviewSchema>;
