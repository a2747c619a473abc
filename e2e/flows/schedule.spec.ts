import { createPublishedClub, enrollChild, getKyivDate } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { fillPickerField } from '../support/forms';
import { openScreen } from '../support/navigation';

test("a coach abroad adds, moves and cancels a class, and the family sees it in the club's time", async ({
  createAccount,
  openApp,
}) => {
  const coach = await createAccount({ roles: ['coach'] });
  const parent = await createAccount();
  const { group } = await createPublishedClub(coach);
  await enrollChild({ coach, parent, group });
  const date = getKyivDate(2);
  const page = await openApp(coach, { timezoneId: 'Europe/London' });

  await page.getByRole('button', { name: 'Full schedule' }).click();
  await page.getByRole('button', { name: 'Extra class' }).click();
  await fillPickerField(page, 'Date', date);
  await fillPickerField(page, 'Start time', '10:00');
  await page.getByRole('button', { name: 'Add a class' }).click();
  await page.getByRole('button', { name: /10:00.*Dolphins.*Kyiv time/ }).click();

  await page.getByRole('button', { name: 'Move or cancel' }).click();
  await page.getByRole('button', { name: 'Move this class' }).click();
  await fillPickerField(page, 'Start time', '11:30');
  await page.getByRole('button', { name: 'Move this class', exact: true }).click();
  await expect(page.getByText(/Moved from .* 10:00/)).toBeVisible();

  await page.getByRole('button', { name: 'Move or cancel' }).click();
  await page.getByRole('button', { name: 'Cancel this class' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('The pool is closed');
  await page.getByRole('button', { name: 'Cancel this class', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Restore class' })).toBeVisible();

  const parentPage = await openApp(parent);
  await openScreen(parentPage, 'Home', { screen: 'MyClasses', params: { date } });
  await expect(
    parentPage.getByRole('button', { name: /11:30.*Dolphins.*The pool is closed.*Cancelled/ }),
  ).toBeVisible();
});
