const LONG_NAME = 'Анна-Марія Костянтинівна Великопольська-Заднєпровська Старша';
const SEVEN_DIGIT_AMOUNT_MINOR = 888_888_850;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

function replaceWithLongValue(key, value) {
  if (/^name$|Name$/.test(key) && typeof value === 'string') return LONG_NAME;
  if (key.endsWith('Minor') && value) return Math.sign(value) * SEVEN_DIGIT_AMOUNT_MINOR;
  return value;
}

async function fulfillWithLongValues(route) {
  const response = await route.fetch();
  const json = JSON.parse((await response.text()) || 'null', replaceWithLongValue);
  await route.fulfill({ response, json });
}

function waitForQueries(page) {
  return page.waitForFunction(() => globalThis.queryClient.isFetching() === 0);
}

/**
 * Takes the open screen through the states of its data by intercepting the API, and calls
 * `captureState(stateName)` in each.
 */
export async function visitQueryStates({ page, t, apiServer }, captureState) {
  async function interceptApi(handleRoute) {
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.route(
      (url) => url.origin === apiServer.url && !url.pathname.startsWith('/uploads/'),
      handleRoute,
    );
  }
  const refetchQueries = () => page.evaluate(() => void globalThis.queryClient.invalidateQueries());
  const resetQueries = () => page.evaluate(() => void globalThis.queryClient.resetQueries());

  await interceptApi((route) => route.abort());
  await refetchQueries();
  await page.waitForFunction(() => !globalThis.onlineManager.isOnline());
  await captureState('offline');

  await interceptApi(fulfillWithLongValues);
  await page.evaluate(() => globalThis.onlineManager.setOnline(true));
  await refetchQueries();
  await waitForQueries(page);
  await captureState('long-values');

  await interceptApi(() => {});
  await resetQueries();
  await captureState('loading');

  const json = { code: 'internal_error', message: t('common.errors.unexpected') };
  await interceptApi((route) => route.fulfill({ status: 500, headers: CORS_HEADERS, json }));
  await resetQueries();
  await waitForQueries(page);
  await captureState('error');
}
