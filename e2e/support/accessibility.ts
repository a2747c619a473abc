import { AxeBuilder } from '@axe-core/playwright';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Returns one line for each element with a serious or critical axe violation. */
export async function listSeriousViolations(page) {
  // The app has no frames, so axe needs no second page to merge results in.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
