import { createCsvFile } from '../../support/spreadsheetFactories.js';
import { COACHES } from '../support/actors.js';
import { targetRecord } from '../support/inputs.js';

const MONTH_INPUT = { query: { month: '2027-03' } };

function buildImport({ club, group }) {
  return {
    params: { id: club.id },
    body: { options: { groupAssignments: [{ sourceName: 'Juniors', groupId: group.id }] } },
    file: createCsvFile('Name,Group,Debt,Visits left', 'Marko Tkach,Juniors,300,4'),
  };
}

export const SPREADSHEET_ACCESS = {
  previewImport: [COACHES, buildImport],
  importStudents: [COACHES, buildImport],
  exportRoster: [COACHES, targetRecord('club')],
  exportAttendance: [COACHES, targetRecord('club', MONTH_INPUT)],
  exportPayments: [COACHES, targetRecord('club', MONTH_INPUT)],
};
