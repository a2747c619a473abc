const en = {
  errors: {
    mark_session_missing: 'This class is no longer in the schedule',
    mark_not_coach: 'You are not a coach of this club',
    mark_session_cancelled: 'This class was cancelled',
    mark_not_on_sheet: 'This student was not in the group on that day',
    mark_too_early: 'Before the day of the class, a student can only be excused',
    mark_superseded: 'A newer mark is already saved for this student',
  },
};

const uk: typeof en = {
  errors: {
    mark_session_missing: 'Цього заняття вже немає в розкладі',
    mark_not_coach: 'Ви не тренер цього гуртка',
    mark_session_cancelled: 'Це заняття скасовано',
    mark_not_on_sheet: 'Того дня учня не було у складі групи',
    mark_too_early: 'До дня заняття можна позначити лише поважну причину',
    mark_superseded: 'Для цього учня вже збережено новішу відмітку',
  },
};

export const attendance = { en, uk };
