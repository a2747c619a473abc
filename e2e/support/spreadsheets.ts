/** Presses `buttonName` and answers the document picker with `file`. */
export async function pickFile(page, buttonName, file) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooserPromise).setFiles(file);
}

export function pickCsvFile(page, buttonName, lines) {
  const buffer = Buffer.from(lines.join('\r\n'));
  return pickFile(page, buttonName, { name: 'Учні студії.csv', mimeType: 'text/csv', buffer });
}
