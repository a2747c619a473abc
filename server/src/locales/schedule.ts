const en = {
  calendar: {
    name: 'Gurtok classes',
    lesson: 'Individual lesson',
    cancelled: 'Cancelled: {{title}}',
  },
  errors: {
    schedule_update_empty: 'There is nothing to change',
    session_group_unavailable: 'This group no longer has a schedule',
    session_move_cancelled: 'Restore the class before moving it',
    session_move_attended: 'This class has attendance marks, so it cannot move to a future day',
    session_held_in_future: 'A class cannot be held before its date',
  },
};

const uk: typeof en = {
  calendar: {
    name: 'Заняття Gurtok',
    lesson: 'Індивідуальне заняття',
    cancelled: 'Скасовано: {{title}}',
  },
  errors: {
    schedule_update_empty: 'Немає що змінювати',
    session_group_unavailable: 'Ця група більше не має розкладу',
    session_move_cancelled: 'Спершу відновіть заняття, а тоді перенесіть',
    session_move_attended:
      'На цьому занятті вже є відмітки, тому його не можна перенести на майбутній день',
    session_held_in_future: 'Заняття не може відбутися раніше за свою дату',
  },
};

export const schedule = { en, uk };
