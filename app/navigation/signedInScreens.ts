import { HomeTabs } from './HomeTabs';
import { ATTENDANCE_SCREENS } from '../attendance/screens';
import { CLUB_SCREENS } from '../clubs/screens';
import { DISCOVER_SCREENS } from '../discover/screens';
import { ENROLLMENT_SCREENS } from '../enrollment/screens';
import { LESSON_SCREENS } from '../lessons/screens';
import { MEMBER_SCREENS } from '../members/screens';
import { NOTICE_SCREENS } from '../notices/screens';
import { NOTIFICATION_SCREENS } from '../notifications/screens';
import { PAYMENT_SCREENS } from '../payments/screens';
import { PRIVACY_SCREENS } from '../privacy/screens';
import { PROFILE_SCREENS } from '../profile/screens';
import { SCHEDULE_SCREENS } from '../schedule/screens';
import { SPREADSHEET_SCREENS } from '../spreadsheets/screens';
import { STUDENT_SCREENS } from '../students/screens';

export const SIGNED_IN_SCREENS = {
  Home: HomeTabs,
  ...ATTENDANCE_SCREENS,
  ...CLUB_SCREENS,
  ...DISCOVER_SCREENS,
  ...ENROLLMENT_SCREENS,
  ...LESSON_SCREENS,
  ...MEMBER_SCREENS,
  ...NOTICE_SCREENS,
  ...NOTIFICATION_SCREENS,
  ...PAYMENT_SCREENS,
  ...PRIVACY_SCREENS,
  ...PROFILE_SCREENS,
  ...SCHEDULE_SCREENS,
  ...SPREADSHEET_SCREENS,
  ...STUDENT_SCREENS,
};
