import type { IconName } from './icons';

// STUB
export function getClubIcon(_club: { activityAreas: string[]; categories: string[] }): IconName {
  return 'star';
}
