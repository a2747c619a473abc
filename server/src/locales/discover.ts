const en = {
  categories: { sport: 'Sport', arts: 'Arts', education: 'Education', other: 'Other' },
  errors: {
    bounding_box_invalid: 'The map area is not valid',
    origin_incomplete: 'A location needs both a latitude and a longitude',
    price_range_reversed: 'The highest price cannot be below the lowest',
    price_unit_required: 'Choose whether the price is per month or per visit',
  },
};

const uk: typeof en = {
  categories: { sport: 'Спорт', arts: 'Творчість', education: 'Освіта', other: 'Інше' },
  errors: {
    bounding_box_invalid: 'Некоректна ділянка мапи',
    origin_incomplete: 'Для розташування потрібні і широта, і довгота',
    price_range_reversed: 'Найвища ціна не може бути меншою за найнижчу',
    price_unit_required: 'Виберіть, ціна за місяць чи за заняття',
  },
};

export const discover = { en, uk };
