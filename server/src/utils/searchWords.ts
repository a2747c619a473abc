// prettier-ignore
const LATIN_BY_CYRILLIC: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'h', ґ: 'g', д: 'd', е: 'e', є: 'ie', ж: 'zh', з: 'z', и: 'y', і: 'i',
  к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f', х: 'kh',
  ц: 'ts', ч: 'ch', ш: 'sh', щ: 'shch', ъ: '', ы: 'y', ь: '', э: 'e', ю: 'iu', я: 'ia',
};

export function collapseRepeatedLetters(text: string): string {
  return text.replace(/([a-z])\1+/g, '$1');
}

/**
 * Splits `text` into lowercase words of letters and digits in which the Cyrillic spelling and the
 * common Latin ones coincide: `Київ`, `Kyiv` and `Kyjiv` all yield `kiv`.
 */
export function extractSearchWords(text: string): string[] {
  const latinText = text
    // Decomposition also reduces й, ї and ё to и, і and е.
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}'’ʼ‘`]/gu, '')
    .replace(/\p{Script=Cyrillic}/gu, (letter) => LATIN_BY_CYRILLIC[letter] ?? letter)
    .replace(/[yj]/g, 'i')
    .replace(/kh|g/g, 'h')
    .replaceAll('sch', 'shch')
    .replaceAll('w', 'v')
    .replaceAll('x', 'ks');
  return collapseRepeatedLetters(latinText).match(/[\p{L}\d]+/gu) ?? [];
}
