/** Returns the print format of an electronic `iban`: groups of four characters. */
export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/g, '$& ');
}

/** Returns `text` without `iban` in any spacing, its "IBAN" label and its separator. */
export function removeIban(text: string, iban: string): string {
  const pattern = new RegExp(`(?:IBAN[\\s:]*)?${[...iban].join('\\s*')}[ ,;.]*`, 'gi');
  return text
    .replace(pattern, '')
    .split('\n')
    .map((line) => line.replace(/[\s,;]+$/, ''))
    .filter(Boolean)
    .join('\n');
}
