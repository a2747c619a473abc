const en = {
  errors: {
    package_member_left: 'This student has left the club',
    package_cancelled: 'This package is cancelled',
    package_lessons_exceeded: 'The package does not have that many lessons left',
    lesson_move_not_planned: 'Only a planned lesson can be moved',
    lesson_held_in_future: 'A lesson cannot be marked held before its date',
  },
};

const uk: typeof en = {
  errors: {
    package_member_left: 'Цей учень уже не відвідує гурток',
    package_cancelled: 'Цей пакет скасовано',
    package_lessons_exceeded: 'У пакеті не залишилося стільки занять',
    lesson_move_not_planned: 'Перенести можна лише заплановане заняття',
    lesson_held_in_future: 'Заняття не можна позначити проведеним раніше за його дату',
  },
};

export const lessons = { en, uk };
