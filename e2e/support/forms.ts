import { expect } from '@playwright/test';

/** Sets a date (`YYYY-MM-DD`) or time (`HH:mm`) field through its picker. */
export async function fillPickerField(page, fieldLabel, value) {
  await page.getByRole('button', { name: fieldLabel }).first().click();
  await page.getByTestId('date-picker').fill(value);
  await page.getByRole('button', { name: /^(Done|Готово)$/ }).click();
  await expect(page.getByTestId('date-picker')).toBeHidden();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function fillFields(page, textsByName) {
  for (const [name, text] of Object.entries(textsByName)) await fillField(page, name, text);
}
