import type { IconName } from './icons';

export const CATEGORY_ICONS = {
  sport: 'run',
  arts: 'palette',
  education: 'school',
  other: 'star',
} as const satisfies Record<string, IconName>;

type CategoryKey = keyof typeof CATEGORY_ICONS;

/** The activity catalog. A club stores these keys, or the coach's own text, in `activityAreas`. */
export const ACTIVITIES = {
  swimming: { category: 'sport', icon: 'swim' },
  football: { category: 'sport', icon: 'soccer' },
  basketball: { category: 'sport', icon: 'basketball' },
  volleyball: { category: 'sport', icon: 'volleyball' },
  tennis: { category: 'sport', icon: 'tennis' },
  tableTennis: { category: 'sport', icon: 'table-tennis' },
  judo: { category: 'sport', icon: 'kabaddi' },
  karate: { category: 'sport', icon: 'karate' },
  boxing: { category: 'sport', icon: 'boxing-glove' },
  gymnastics: { category: 'sport', icon: 'gymnastics' },
  athletics: { category: 'sport', icon: 'run-fast' },
  skating: { category: 'sport', icon: 'skate' },
  yoga: { category: 'sport', icon: 'meditation' },
  fitness: { category: 'sport', icon: 'dumbbell' },
  dance: { category: 'arts', icon: 'dance-ballroom' },
  ballet: { category: 'arts', icon: 'shoe-ballet' },
  painting: { category: 'arts', icon: 'palette' },
  pottery: { category: 'arts', icon: 'pot-mix' },
  piano: { category: 'arts', icon: 'piano' },
  guitar: { category: 'arts', icon: 'guitar-acoustic' },
  singing: { category: 'arts', icon: 'microphone-variant' },
  theatre: { category: 'arts', icon: 'drama-masks' },
  photography: { category: 'arts', icon: 'camera' },
  chess: { category: 'education', icon: 'chess-knight' },
  english: { category: 'education', icon: 'alphabetical-variant' },
  mathematics: { category: 'education', icon: 'math-compass' },
  programming: { category: 'education', icon: 'code-braces' },
  robotics: { category: 'education', icon: 'robot' },
  science: { category: 'education', icon: 'flask' },
  earlyLearning: { category: 'education', icon: 'puzzle' },
  cooking: { category: 'other', icon: 'chef-hat' },
  hiking: { category: 'other', icon: 'hiking' },
  boardGames: { category: 'other', icon: 'dice-multiple' },
} as const satisfies Record<string, { category: CategoryKey; icon: IconName }>;

type Activity = keyof typeof ACTIVITIES;

export const ACTIVITY_KEYS = Object.keys(ACTIVITIES) as Activity[];

export function isCatalogActivity(activityArea: string): activityArea is Activity {
  return ACTIVITY_KEYS.some((key) => key === activityArea);
}

function isCategory(category: string): category is CategoryKey {
  return category in CATEGORY_ICONS;
}

/** Returns the icon of the club's first catalog activity, or else of its first category. */
export function getClubIcon(club: { activityAreas: string[]; categories: string[] }): IconName {
  const activity = club.activityAreas.find(isCatalogActivity);
  if (activity) return ACTIVITIES[activity].icon;
  return CATEGORY_ICONS[club.categories.find(isCategory) ?? 'other'];
}
