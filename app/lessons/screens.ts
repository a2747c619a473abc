import { CancelLessonScreen } from './CancelLessonScreen';
import { CreatePackageScreen } from './CreatePackageScreen';
import { IndividualLessonsScreen } from './IndividualLessonsScreen';
import { LessonScreen } from './LessonScreen';
import { MoveLessonScreen } from './MoveLessonScreen';
import { ScheduleLessonsScreen } from './ScheduleLessonsScreen';
import { SelectLessonStudentScreen } from './SelectLessonStudentScreen';
import { StudentLessonsScreen } from './StudentLessonsScreen';

export type LessonParamList = {
  IndividualLessons: { clubId: string };
  SelectLessonStudent: { clubId: string };
  StudentLessons: { membershipId: string };
  CreatePackage: { membershipId: string };
  ScheduleLessons: { membershipId: string; packageId: string };
  Lesson: { lessonId: string };
  MoveLesson: { lessonId: string };
  CancelLesson: { lessonId: string };
};

export const LESSON_SCREENS = {
  IndividualLessons: IndividualLessonsScreen,
  SelectLessonStudent: SelectLessonStudentScreen,
  StudentLessons: StudentLessonsScreen,
  CreatePackage: CreatePackageScreen,
  ScheduleLessons: ScheduleLessonsScreen,
  Lesson: LessonScreen,
  MoveLesson: MoveLessonScreen,
  CancelLesson: CancelLessonScreen,
};
