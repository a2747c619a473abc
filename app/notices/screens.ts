import { ReportAbsenceScreen } from './ReportAbsenceScreen';
import { ReportPaymentScreen } from './ReportPaymentScreen';

export type NoticeParamList = {
  ReportAbsence: { membershipId: string; sessionId?: string };
  ReportPayment: { chargeId: string };
};

export const NOTICE_SCREENS = {
  ReportAbsence: ReportAbsenceScreen,
  ReportPayment: ReportPaymentScreen,
};
