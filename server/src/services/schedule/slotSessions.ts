import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { clubs } from '../../models/clubs.js';
import { groups, scheduleSlots } from '../../models/groups.js';
import { holidays } from '../../models/holidays.js';
import { sessions } from '../../models/sessions.js';
import type { DateRange } from '../../schemas/common.js';
import { getClubDate } from '../conditions.js';

export interface GenerationRange extends DateRange {
  groupId: string;
}

/** The instant at which the `scheduleSlots` row starts on `date`, in the zone of the `clubs` row. */
export function getSlotStart(date: SQLWrapper): SQL {
  return sql`((${date} + ${scheduleSlots.startTime}::time) at time zone ${clubs.timeZone})`;
}

/**
 * Inserts the missing future sessions of each range, cancelled where a holiday covers them. A start
 * that another session of the group has, or was moved from, is skipped. The caller holds the
 * groups' locks.
 */
export async function insertSlotSessions(
  { database, clock }: AppContext,
  ranges: GenerationRange[],
): Promise<void> {
  const now = clock.getNow();
  const date = sql`(ranges."startDate" + day_offset)`;
  const startsAt = getSlotStart(date);
  await database.execute(sql`
    insert into ${sessions} (club_id, group_id, slot_id, slot_date, date, starts_at, duration_min,
      status, cancel_reason, holiday_id)
    select ${groups.clubId}, ${groups.id}, ${scheduleSlots.id}, ${date}, ${date}, ${startsAt},
      ${scheduleSlots.durationMin},
      (case when ${holidays.id} is null then 'planned' else 'cancelled' end)::session_status,
      ${holidays.reason}, ${holidays.id}
    from jsonb_to_recordset(${JSON.stringify(ranges)}::jsonb)
      as ranges("groupId" uuid, "startDate" date, "endDate" date)
    join ${groups} on ${groups.id} = ranges."groupId" and ${groups.archivedAt} is null
    join ${clubs} on ${clubs.id} = ${groups.clubId}
    join ${scheduleSlots} on ${scheduleSlots.groupId} = ${groups.id}
    join generate_series(0, ranges."endDate" - ranges."startDate") as day_offset
      on extract(isodow from ${date}) = ${scheduleSlots.weekday}
    left join ${holidays} on ${holidays.clubId} = ${groups.clubId}
      and (${holidays.groupId} is null or ${holidays.groupId} = ${groups.id})
      and ${date} between ${holidays.startDate} and ${holidays.endDate}
    where ${startsAt} > ${now} and not exists (
      select from ${sessions}
      where ${sessions.groupId} = ${groups.id}
        and ${sessions.date} >= ${getClubDate(now)}
        and ${startsAt} in (${sessions.startsAt}, ${sessions.originalStartsAt})
    )
    on conflict (slot_id, slot_date) do nothing`);
}
