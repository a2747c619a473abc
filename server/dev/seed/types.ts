import type { AppContext } from '../../src/config/context.js';
import type { ClubRow } from '../../src/models/clubs.js';
import type { GroupRow, PassTypeRow } from '../../src/models/groups.js';
import type { MembershipRow } from '../../src/models/memberships.js';
import type { ParticipantRow } from '../../src/models/participants.js';
import type { UserRow } from '../../src/models/users.js';
import type { FakeClock } from '../FakeClock.js';

/** A seed step may set the clock back to write history. Each step starts at the present. */
export interface SeedContext extends AppContext {
  clock: FakeClock;
  /** The real date in Kyiv. */
  today: string;
  /** The first day of the month five months ago, when the sample clubs opened. */
  historyStartDate: string;
}

export type SeedAccounts = Record<'owner' | 'coach' | 'tutor' | 'parent' | 'student', UserRow>;

export interface SeedClub extends ClubRow {
  groups: GroupRow[];
  passTypes: PassTypeRow[];
}

export interface SeedClubs {
  /** Run by the `owner` and `coach` accounts. */
  danceStudio: SeedClub;
  /** Run by the `tutor` account; individual lessons only. */
  tutorClub: SeedClub;
  swimSchool: SeedClub;
  /** Priced per visit, with passes. */
  chessClub: SeedClub;
  all: SeedClub[];
}

export interface SeedMembers {
  /** The children of the `parent` account. */
  sofia: ParticipantRow;
  marko: ParticipantRow;
  /** The `student` account in person. */
  adultStudent: ParticipantRow;
  memberships: MembershipRow[];
}

export interface SeedData extends SeedMembers {
  accounts: SeedAccounts;
  clubs: SeedClubs;
}
