import { CLUB_CATALOG } from './clubCatalog.js';
import type { clubs } from '../../src/models/clubs.js';
import type { groups, passTypes } from '../../src/models/groups.js';

export interface GroupDefinition extends Omit<typeof groups.$inferInsert, 'clubId' | 'createdAt'> {
  schedule?: { weekdays: number[]; startTime: string; durationMin: number };
  passTypes?: Omit<typeof passTypes.$inferInsert, 'clubId' | 'groupId' | 'createdAt'>[];
}

export interface ClubDefinition extends Omit<
  typeof clubs.$inferInsert,
  'ownerUserId' | 'createdAt' | 'updatedAt'
> {
  groups: GroupDefinition[];
}

type AgeRange = [ageMin: number, ageMax: number];

function defineMonthlyGroup(
  name: string,
  [ageMin, ageMax]: AgeRange,
  price: number,
  weekdays: number[],
  startTime: string,
): GroupDefinition {
  const schedule = { weekdays, startTime, durationMin: 60 };
  return {
    name,
    ageMin,
    ageMax,
    capacity: 18,
    priceMinor: price * 100,
    priceUnit: 'month',
    schedule,
  };
}

function definePerVisitGroup(
  ...parameters: Parameters<typeof defineMonthlyGroup>
): GroupDefinition {
  const group = defineMonthlyGroup(...parameters);
  return {
    ...group,
    priceUnit: 'visit',
    passTypes: [
      { name: '4 заняття', visits: 4, validDays: 30, priceMinor: group.priceMinor * 3.5 },
      { name: '8 занять', visits: 8, validDays: 45, priceMinor: group.priceMinor * 6.5 },
    ],
  };
}

function defineIndividualOffer([ageMin, ageMax]: AgeRange, price: number): GroupDefinition {
  return {
    name: 'Індивідуальні заняття',
    groupType: 'individual',
    ageMin,
    ageMax,
    priceMinor: price * 100,
    priceUnit: 'visit',
  };
}

export const DANCE_STUDIO: ClubDefinition = {
  name: 'Студія танцю «Ритм»',
  description:
    'Сучасний танець, хіп-хоп і контемп для дітей та дорослих. Дві світлі зали на Подолі, звітний концерт щозими й щоліта.',
  categories: ['arts', 'sport'],
  activityAreas: ['dance'],
  format: 'mixed',
  address: 'вулиця Нижній Вал, 23, Київ',
  lat: 50.4669,
  lng: 30.5122,
  groups: [
    defineMonthlyGroup('Юніори', [9, 12], 1400, [1, 3, 5], '17:00'),
    defineMonthlyGroup('Малюки', [4, 6], 1100, [2, 4], '16:00'),
    defineMonthlyGroup('Перші кроки', [6, 8], 1200, [2, 4], '17:15'),
    { ...defineMonthlyGroup('Хіп-хоп', [11, 15], 1500, [1, 3, 5], '18:15'), capacity: 15 },
    defineMonthlyGroup('Контемп', [13, 17], 1500, [2, 4], '18:30'),
    defineMonthlyGroup('Концертна група', [10, 16], 1800, [6, 7], '12:00'),
    definePerVisitGroup('Група вихідного дня', [6, 10], 200, [6, 7], '10:30'),
    definePerVisitGroup('Дорослі', [18, 60], 300, [1, 5], '19:30'),
    defineIndividualOffer([6, 60], 600),
  ],
};

export const TUTOR_CLUB: ClubDefinition = {
  name: 'Англійська з Наталією',
  description:
    'Індивідуальні уроки англійської: шкільна програма, розмовна практика й підготовка до НМТ.',
  categories: ['education'],
  activityAreas: ['english'],
  format: 'individual',
  address: 'вулиця Саксаганського, 44, Київ',
  lat: 50.4367,
  lng: 30.5089,
  groups: [defineIndividualOffer([7, 45], 450)],
};

export const SWIM_SCHOOL: ClubDefinition = {
  name: 'Школа плавання «Дніпро»',
  description:
    'Басейн на 25 метрів, тепла вода й тренер на кожній доріжці. Навчаємо з нуля та готуємо до перших стартів.',
  categories: ['sport'],
  activityAreas: ['swimming'],
  format: 'mixed',
  address: 'Набережно-Хрещатицька вулиця, 11, Київ',
  lat: 50.4652,
  lng: 30.5241,
  groups: [
    { ...defineMonthlyGroup('Дельфіни', [6, 10], 1400, [2, 4], '17:00'), capacity: 8 },
    { ...defineMonthlyGroup('Акули', [10, 14], 1800, [2, 4, 6], '18:00'), capacity: 10 },
    defineIndividualOffer([4, 60], 700),
  ],
};

export const CHESS_CLUB: ClubDefinition = {
  name: 'Шаховий клуб «Гамбіт»',
  description:
    'Шахи від першого ходу до першого розряду. Розбираємо партії та щомісяця граємо турнір.',
  categories: ['education'],
  activityAreas: ['chess'],
  address: 'вулиця Петра Сагайдачного, 25, Київ',
  lat: 50.4613,
  lng: 30.5218,
  groups: [
    definePerVisitGroup('Початківці', [6, 10], 200, [1, 6], '18:30'),
    definePerVisitGroup('Розрядники', [10, 16], 300, [3, 6], '16:30'),
  ],
};

/** Clubs that fill Discover, with prices and schedules that vary by their index. */
export const CATALOG_CLUBS: ClubDefinition[] = CLUB_CATALOG.map(
  ([name, category, activity, address, lat, lng, description], index) => {
    const isPricedPerVisit = index % 3 === 0;
    const defineGroup = isPricedPerVisit ? definePerVisitGroup : defineMonthlyGroup;
    const price = isPricedPerVisit ? 200 + (index % 4) * 60 : 900 + (index % 7) * 150;
    const firstWeekday = 1 + (index % 4);
    return {
      name,
      description,
      categories: [category],
      activityAreas: [activity],
      format: activity === 'mathematics' || activity === 'programming' ? 'online' : 'group',
      address,
      lat,
      lng,
      groups: [
        defineGroup(
          'Молодша група',
          [5 + (index % 3), 9],
          price,
          [firstWeekday, firstWeekday + 2],
          '16:30',
        ),
        defineGroup(
          'Старша група',
          [10, 14 + (index % 4)],
          price + 100,
          [firstWeekday + 1, firstWeekday + 3],
          '18:00',
        ),
      ],
    };
  },
);
