import { AttendanceHistoryScreen } from './AttendanceHistoryScreen';
import { AttendanceSheetScreen } from './AttendanceSheetScreen';
import { AttendanceSheetsScreen } from './AttendanceSheetsScreen';

export type AttendanceParamList = {
  AttendanceSheet: { sessionId: string };
  AttendanceSheets: undefined;
  AttendanceHistory: { membershipId: string; participantName: string };
};

export const ATTENDANCE_SCREENS = {
  AttendanceSheet: AttendanceSheetScreen,
  AttendanceSheets: AttendanceSheetsScreen,
  AttendanceHistory: AttendanceHistoryScreen,
};
