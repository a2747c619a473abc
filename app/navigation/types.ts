import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AttendanceParamList } from '../attendance/screens';
import type { AuthParamList } from '../auth/screens';
import type { ClubParamList } from '../clubs/screens';
import type { DiscoverParamList } from '../discover/screens';
import type { EnrollmentParamList } from '../enrollment/screens';
import type { LessonParamList } from '../lessons/screens';
import type { MemberParamList } from '../members/screens';
import type { NoticeParamList } from '../notices/screens';
import type { NotificationParamList } from '../notifications/screens';
import type { PaymentParamList } from '../payments/screens';
import type { PrivacyParamList } from '../privacy/screens';
import type { ProfileParamList } from '../profile/screens';
import type { ScheduleParamList } from '../schedule/screens';
import type { SpreadsheetParamList } from '../spreadsheets/screens';
import type { StudentParamList } from '../students/screens';

export type HomeTabParamList = {
  Discover: undefined;
  MyClasses:
    | {
        section?: 'schedule' | 'attendance' | 'progress' | 'rules';
        date?: string;
        participantId?: string;
      }
    | undefined;
  Payments: undefined;
  Manage: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
} & AttendanceParamList &
  AuthParamList &
  ClubParamList &
  DiscoverParamList &
  EnrollmentParamList &
  LessonParamList &
  MemberParamList &
  NoticeParamList &
  NotificationParamList &
  PaymentParamList &
  PrivacyParamList &
  ProfileParamList &
  ScheduleParamList &
  SpreadsheetParamList &
  StudentParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof HomeTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<HomeTabParamList, Name>,
  ScreenProps<'Home'>
>;

// Types `useNavigation()` in components, which cannot import from this directory.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
