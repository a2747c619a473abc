/** Marks everyone on the open sheet present, saves, and waits for the upload. */
export async function saveAllPresent(page) {
  await page.getByRole('button', { name: 'Mark all present' }).click();
  const uploadResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('button', { name: 'Save attendance' }).click();
  await uploadResponse;
}
