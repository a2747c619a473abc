import { expect, it } from 'vitest';

import { estimateRatio, getVerdict } from '../../benchmarks/statistics.js';

it('weighs a ratio and its reciprocal equally', () => {
  expect(estimateRatio([2, 0.5, 4, 0.25, 1]).value).toBeCloseTo(1);
});

it.each([
  { ratios: [1, 1.1, 0.9, 1.6, 1], expected: 'met' },
  { ratios: [2, 2.2, 1.9, 2.4, 1.8], expected: 'missed' },
  { ratios: [0.5, 3, 1, 2.5, 0.8], expected: 'undecided' },
])('returns $expected for ratios=$ratios and maxRatio=1.5', ({ ratios, expected }) => {
  expect(getVerdict(estimateRatio(ratios), 1.5)).toBe(expected);
});
