import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

const PASSWORD = 'first-password';

export function createEmail() {
  return `iryna.${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs up from the Welcome screen. `texts` is the `auth` section of the page's language. */
export async function signUpWithPassword(page, email, texts) {
  const createAccountButton = page.getByRole('button', { name: texts.createAccount });
  await createAccountButton.click();
  await page.getByRole('textbox', { name: texts.fields.name }).fill('Iryna Melnyk');
  await page.getByRole('textbox', { name: texts.fields.email }).fill(email);
  await page.getByRole('textbox', { name: texts.fields.password }).fill(PASSWORD);
  await createAccountButton.click();
  await expect(page.getByRole('textbox', { name: texts.fields.code })).toBeVisible();
}
