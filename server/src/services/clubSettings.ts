import { eq, sql } from 'drizzle-orm';

import type { AppContext } from '../config/context.js';
import { clubs } from '../models/clubs.js';
import { getDateInZone } from '../utils/dates.js';
import { NotFoundError } from '../utils/errors.js';
import { definePreparedQuery } from '../utils/queries.js';

export interface ClubSettings {
  name: string;
  timeZone: string;
  currency: string;
  /** The current date in the club's time zone. */
  today: string;
}

const getSettingsQuery = definePreparedQuery((database) =>
  database
    .select({ name: clubs.name, timeZone: clubs.timeZone, currency: clubs.currency })
    .from(clubs)
    .where(eq(clubs.id, sql.placeholder('clubId')))
    .prepare('get_club_settings'),
);

export async function getClubSettings(context: AppContext, clubId: string): Promise<ClubSettings> {
  const [club] = await getSettingsQuery(context.database).execute({ clubId });
  if (!club) throw new NotFoundError('club', clubId);
  return { ...club, today: getDateInZone(context.clock.getNow(), club.timeZone) };
}
