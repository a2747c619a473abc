import { AttendanceHistoryScreen } from './AttendanceHistoryScreen';
import { AttendanceSheetScreen } from './AttendanceSheetScreen';
import { AttendanceSheetsScreen } from './AttendanceSheetsScreen';
import { ProgressNoteEditorScreen } from './ProgressNoteEditorScreen';
import { RosterScreen } from './RosterScreen';
import { StudentScreen } from './StudentScreen';

export type AttendanceParamList = {
  AttendanceSheet: { sessionId: string };
  AttendanceSheets: undefined;
  AttendanceHistory: { membershipId: string; participantName: string };
  Roster: { clubId: string; groupId?: string };
  Student: { membershipId: string };
  ProgressNoteEditor: {
    membershipId: string;
    participantName: string;
    note?: { id: string; text: string };
  };
};

export const ATTENDANCE_SCREENS = {
  AttendanceSheet: AttendanceSheetScreen,
  AttendanceSheets: AttendanceSheetsScreen,
  AttendanceHistory: AttendanceHistoryScreen,
  Roster: RosterScreen,
  Student: StudentScreen,
  ProgressNoteEditor: ProgressNoteEditorScreen,
};
