/** Replaces U+02BC, which Manrope lacks, with U+2019. */
export function normalizeApostrophes(text: string): string {
  return text.replace(/\u02BC/g, '\u2019');
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the first letters of the first two words of `name`. */
export function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** Joins the non-empty parts with a middle dot: `Sport · Swimming`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** A stable, non-negative, non-cryptographic hash. */
export function hashString(text: string): number {
  return Array.from(text).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) >>> 0,
    0,
  );
}

/** Returns the first word of `name` where that tells it apart from the other `familyNames`. */
export function shortenParticipantName(name: string, familyNames: readonly string[]): string {
  const [firstWord = name] = name.split(' ');
  const matchCount = familyNames.filter(
    (familyName) => familyName.split(' ')[0] === firstWord,
  ).length;
  return familyNames.length > 1 && matchCount === 1 ? firstWord : name;
}

/** Keyboards and spreadsheets write the Ukrainian apostrophe in several ways, so it is ignored. */
function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(/['`\u2019\u02BC]/g, '');
}

/** Returns whether `text` contains every word of `searchText`, in any order. */
export function matchesSearchText(text: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
