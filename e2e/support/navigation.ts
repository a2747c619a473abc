/** Opens a screen by its route name, without the taps that lead to it. */
export async function openScreen(page, screenName, params = undefined) {
  await page.waitForFunction(
    (name) =>
      globalThis.navigationRef?.isReady() &&
      globalThis.navigationRef.getRootState().routeNames.includes(name),
    screenName,
  );
  await page.evaluate(
    ([name, routeParams]) => globalThis.navigationRef.navigate(name, routeParams),
    [screenName, params],
  );
}
