import type { RosterStudent } from '@/api/generated/api.schemas';
import { matchesSearchText } from '@/utils/text';

/** A group's id, null for individual lessons, or undefined for the whole club. */
export type GroupFilter = string | null | undefined;

export function filterByGroup(
  students: RosterStudent[],
  groupFilter: GroupFilter,
): RosterStudent[] {
  return students.filter(({ groupId }) => groupFilter === undefined || groupId === groupFilter);
}

export function filterByName<Student extends { participantName: string }>(
  students: Student[],
  searchText: string,
): Student[] {
  return students.filter(({ participantName }) => matchesSearchText(participantName, searchText));
}
