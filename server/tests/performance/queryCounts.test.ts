import type { AddressInfo } from 'node:net';

import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';

import { generateRows } from '../../benchmarks/dataSets/generateRows.js';
import type { StudioShape } from '../../benchmarks/dataSets/specifications.js';
import { getOperation } from '../../benchmarks/operations.js';
import { prepareRequests, sendRequest } from '../../benchmarks/requests.js';
import { discoverScenarios } from '../../benchmarks/scenarios/discover.js';
import { SCENARIOS } from '../../benchmarks/scenarios/index.js';
import { getScenarioName, type Scenario } from '../../benchmarks/scenarios/scenario.js';
import { createRosterFile } from '../../benchmarks/scenarios/spreadsheets.js';
import { refreshClubListings } from '../../src/services/discover/clubListings.js';
import { loadBundledPlaces } from '../../src/services/places/bundledPlaces.js';
import { testServer } from '../support/testServer.js';

const SMALL_STUDIO = {
  groupSizes: [3, 3],
  monthCount: 2,
  sessionCount: 2,
  familySize: 1,
  itemCount: 1,
};
const LARGE_STUDIO = {
  groupSizes: [12, 9, 9],
  monthCount: 4,
  sessionCount: 12,
  familySize: 3,
  itemCount: 3,
};

const BATCH_OPERATION_IDS = [
  'recordAttendance',
  'markAllNotificationsRead',
  'createAnnouncement',
  'createGroupCharge',
  'updateSession',
  'createHoliday',
  'previewImport',
  'importStudents',
  'deleteClub',
];

const STUDIO_SCENARIOS = [
  ...SCENARIOS.filter(
    (scenario) => getOperation(scenario).method === 'GET' && !discoverScenarios.includes(scenario),
  ),
  ...SCENARIOS.filter(({ operationId }) => BATCH_OPERATION_IDS.includes(operationId)),
];

/** Adds a studio, which replaces the previous one as the subject of the scenarios. */
async function generateStudio(seed: number, shape: StudioShape): Promise<void> {
  const { database, pool, clock } = testServer.context;
  // The generator dates its rows by the database's clock.
  clock.setNow(new Date());
  await loadBundledPlaces(database);
  await generateRows(pool, {
    ...shape,
    seed,
    studioCount: 1,
    clubCount: 40,
    membershipCount: 60,
    markCount: 400,
    chargeCount: 200,
  });
}

/** Returns the number of SQL statements that the first request of each scenario runs. */
async function countQueries(scenarios: Scenario[]): Promise<Record<string, number>> {
  const { context, httpServer } = testServer;
  const baseUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());
  const queryCounts: Record<string, number> = {};
  for (const scenario of scenarios) {
    for (const request of await prepareRequests({ context, seed: 1 }, scenario, 1)) {
      querySpy.mockClear();
      await sendRequest(baseUrl, request);
      queryCounts[getScenarioName(scenario)] = querySpy.mock.calls.length;
    }
  }
  return queryCounts;
}

function setImportRowCount(scenarios: Scenario[], rowCount: number): Scenario[] {
  return scenarios.map((scenario) => ({
    ...scenario,
    createFile: scenario.createFile && (() => createRosterFile(rowCount)),
  }));
}

it('runs as many queries for a large studio as for a small one in every read and batch', async () => {
  await generateStudio(1, SMALL_STUDIO);
  const smallStudioCounts = await countQueries(setImportRowCount(STUDIO_SCENARIOS, 2));
  await generateStudio(2, LARGE_STUDIO);
  const largeStudioCounts = await countQueries(setImportRowCount(STUDIO_SCENARIOS, 40));

  expect(smallStudioCounts.getClubRoster).toBe(4);
  expect(largeStudioCounts).toEqual(smallStudioCounts);
}, 120_000);

it('runs at most two queries for a Discover page or map', async () => {
  await generateStudio(1, SMALL_STUDIO);
  const { rows } = await testServer.context.pool.query('select id from clubs');
  await refreshClubListings(
    testServer.context,
    rows.map(({ id }) => id),
  );

  const queryCounts = await countQueries(
    discoverScenarios.filter(({ operationId }) => operationId !== 'searchPlaces'),
  );

  expect(Math.max(...Object.values(queryCounts))).toBe(2);
});
