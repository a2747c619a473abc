import { expect } from './fixtures';

/** Fractions of the pad's width and height. */
// prettier-ignore
const STROKE_POINTS = [[0.28, 0.2], [0.33, 0.65], [0.42, 0.35], [0.48, 0.6], [0.58, 0.4], [0.8, 0.5]];

export async function drawSignature(page) {
  const pad = page.getByTestId('signature-pad');
  // Hovering scrolls the pad into view and waits until it stops moving.
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  await page.mouse.move(x + width * 0.2, y + height * 0.5);
  await page.mouse.down();
  for (const [xFraction, yFraction] of STROKE_POINTS) {
    await page.mouse.move(x + width * xFraction, y + height * yFraction, { steps: 3 });
  }
  await page.mouse.up();
}

/** Retries, because scrolling to the checkbox collapses the header and moves it under the pointer. */
export async function acceptRules(page) {
  await expect(() => page.getByRole('checkbox').check()).toPass();
}
