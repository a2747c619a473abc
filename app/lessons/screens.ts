export type LessonParamList = {
  IndividualLessons: { clubId: string };
  StudentLessons: { membershipId: string };
  Lesson: { lessonId: string };
};

// STUB
export const LESSON_SCREENS = {};
