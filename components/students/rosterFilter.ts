import type { RosterStudent } from '@/api/generated/api.schemas';

/** A group's id, null for individual lessons, or undefined for the whole club. */
export type GroupFilter = string | null | undefined;

/** Keyboards and spreadsheets write the Ukrainian apostrophe in several ways, so it is ignored. */
function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(/['`\u2019\u02BC]/g, '');
}

export function filterByGroup(
  students: RosterStudent[],
  groupFilter: GroupFilter,
): RosterStudent[] {
  return students.filter(({ groupId }) => groupFilter === undefined || groupId === groupFilter);
}

/** Keeps the students whose name contains every word of `searchText`, in any order. */
export function filterByName<Student extends { participantName: string }>(
  students: Student[],
  searchText: string,
): Student[] {
  const words = normalizeSearchText(searchText).split(/\s+/);
  return students.filter(({ participantName }) => {
    const name = normalizeSearchText(participantName);
    return words.every((word) => name.includes(word));
  });
}
