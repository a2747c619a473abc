const en = {
  chargeDescriptions: {
    manual: 'Charge',
    monthly: 'Fee for {{month}}',
    visit: 'Class on {{date}}',
    pass: 'Pass',
    package: 'Individual lesson package',
    lesson: 'Individual lesson on {{date}}',
    openingDebt: 'Opening debt',
  },
  defaultPassName: 'Pass',
  membershipPurpose: 'Payment for classes, {{participantName}}',
  errors: {
    charge_of_other_member: 'This charge belongs to another student',
    charge_group_empty: 'This group has no active students',
    payment_date_in_future: 'The payment date cannot be in the future',
    pass_type_not_offered: 'This pass is not offered in the student’s group',
    pass_member_left: 'This student has left the club',
    billing_requires_group: 'Individual lessons are priced in their package',
  },
};

const uk: typeof en = {
  chargeDescriptions: {
    manual: 'Нарахування',
    monthly: 'Плата за {{month}}',
    visit: 'Заняття {{date}}',
    pass: 'Абонемент',
    package: 'Пакет індивідуальних занять',
    lesson: 'Індивідуальне заняття {{date}}',
    openingDebt: 'Початковий борг',
  },
  defaultPassName: 'Абонемент',
  membershipPurpose: 'Оплата за заняття, {{participantName}}',
  errors: {
    charge_of_other_member: 'Це нарахування іншого учня',
    charge_group_empty: 'У цій групі немає активних учнів',
    payment_date_in_future: 'Дата оплати не може бути в майбутньому',
    pass_type_not_offered: 'У групі цього учня немає такого абонемента',
    pass_member_left: 'Цей учень уже не відвідує гурток',
    billing_requires_group: 'Ціну індивідуальних занять визначає їхній пакет',
  },
};

export const finance = { en, uk };
