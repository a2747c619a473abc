import { expect } from '@playwright/test';

/** Sets a date (`YYYY-MM-DD`) or time (`HH:mm`) field through its picker. */
export async function fillPickerField(page, fieldLabel, value) {
  await page.getByRole('button', { name: fieldLabel }).first().click();
  await page.getByTestId('date-picker').fill(value);
  await page.getByRole('button', { name: /^(Done|Готово)$/ }).click();
  await expect(page.getByTestId('date-picker')).toBeHidden();
}
