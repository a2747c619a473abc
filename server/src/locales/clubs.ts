const en = {
  errors: {
    club_location_required: 'A published club needs an address',
    club_group_required: 'Add a group or individual lessons before publishing',
    club_coordinates_incomplete: 'Choose the address on the map',
    club_currency_fixed: 'The currency cannot change once the club has charges or payments',
    group_age_range_reversed: 'The maximum age is below the minimum',
    group_capacity_too_low: 'Students already in the group: {{activeMemberCount}}',
    group_limit_reached: 'A club can have at most {{limit}} groups',
    group_has_members: 'The group still has students. Transfer them or end their memberships first',
    group_has_applications: 'The group has applications waiting. Accept or reject them first',
    group_has_personal_prices: 'Remove the personal prices of this group’s students first',
    individual_offer_exists: 'The club already offers individual lessons',
    slot_overlap: 'This class overlaps another one on the same day',
    slot_outdated: 'Someone else has changed the schedule. Open the group again',
    pass_type_group_required: 'Individual lessons are sold as packages, not passes',
    pass_type_limit_reached: 'A group can have at most {{limit}} pass types',
    photo_invalid: 'This file is not a photo. Choose a JPEG, PNG or WebP image',
    photo_resolution_too_high: 'The photo is larger than {{limit}} megapixels',
    photo_limit_reached: 'A club can have at most {{limit}} photos',
    photo_order_outdated: 'The photos have changed. Refresh and try again',
  },
};

const uk: typeof en = {
  errors: {
    club_location_required: 'Опублікованому гуртку потрібна адреса',
    club_group_required: 'Перед публікацією додайте групу або індивідуальні заняття',
    club_coordinates_incomplete: 'Виберіть адресу на мапі',
    club_currency_fixed: 'Валюту не можна змінити, коли в гуртка вже є нарахування чи оплати',
    group_age_range_reversed: 'Найбільший вік менший за найменший',
    group_capacity_too_low: 'Учнів у групі вже більше: {{activeMemberCount}}',
    group_limit_reached: 'У гуртку може бути щонайбільше {{limit}} груп',
    group_has_members: 'У групі ще є учні. Спершу переведіть або відрахуйте їх',
    group_has_applications: 'У групі є нерозглянуті заявки. Спершу прийміть або відхиліть їх',
    group_has_personal_prices: 'Спершу приберіть особисті ціни учнів цієї групи',
    individual_offer_exists: 'Гурток уже пропонує індивідуальні заняття',
    slot_overlap: 'Це заняття накладається на інше того самого дня',
    slot_outdated: 'Хтось інший уже змінив розклад. Відкрийте групу ще раз',
    pass_type_group_required: 'Індивідуальні заняття продаються пакетами, а не абонементами',
    pass_type_limit_reached: 'У групи може бути щонайбільше {{limit}} видів абонементів',
    photo_invalid: 'Цей файл не є фото. Виберіть зображення JPEG, PNG або WebP',
    photo_resolution_too_high: 'Фото має понад {{limit}} мегапікселів',
    photo_limit_reached: 'У гуртка може бути щонайбільше {{limit}} фото',
    photo_order_outdated: 'Фото вже змінилися. Оновіть сторінку і спробуйте ще раз',
  },
};

export const clubs = { en, uk };
