import { beforeEach, describe, expect, it } from 'vitest';

import { applications } from '../../src/models/applications.js';
import { memberships } from '../../src/models/memberships.js';
import { participants } from '../../src/models/participants.js';
import { createApplication } from '../support/enrollmentFactories.js';
import { createGroup, createMembership } from '../support/factories.js';
import {
  createCsvFile,
  fetchPreview,
  fetchRoster,
  postImport,
} from '../support/spreadsheetFactories.js';
import { listRows } from '../support/tables.js';
import { testServer } from '../support/testServer.js';

const SOFIA_ROW = 'Sofia Melnyk;20.05.2016;Dolphins;0671234567;300;4;31.03.2027';

function createRoster(...rows) {
  return createCsvFile('Name;Birth date;Group;Phone;Debt;Visits left;Pass expiry', ...rows);
}

let group;
let club;
beforeEach(async () => {
  group = await createGroup({ capacity: 2 });
  club = group.club;
});

async function fetchRows(...rows) {
  return (await fetchPreview(club, createRoster(...rows))).rows;
}

describe('new rows', () => {
  it('stores nothing in a preview', async () => {
    await fetchRows(SOFIA_ROW);

    expect(await fetchRoster(club)).toEqual([]);
  });

  it('adds a student with an overdue opening debt and a pass', async () => {
    await postImport(club, createRoster(SOFIA_ROW)).expect(200);

    expect(await fetchRoster(club)).toMatchObject([
      {
        participantName: 'Sofia Melnyk',
        groupId: group.id,
        hasSignedRules: false,
        debtMinor: 30_000,
        visitsLeft: 4,
        passValidTo: '2027-03-31',
      },
    ]);
  });

  it('applies passValidDays to a pass without an expiry date', async () => {
    await postImport(club, createRoster('Anna;;Dolphins;;;4;'), { passValidDays: 10 });

    expect(await fetchRoster(club)).toMatchObject([{ passValidTo: '2027-03-19' }]);
  });

  it.each([
    [{}, 'pass'],
    [{ passBillingMode: 'groupPrice' }, 'groupPrice'],
  ])(
    'bills a pass holder in a monthly group with options %o by %s',
    async (options, billingMode) => {
      await postImport(club, createRoster(SOFIA_ROW), options);

      expect(await listRows(memberships)).toMatchObject([{ billingMode }]);
    },
  );

  it('accepts the pending application of a student whom it adds to that group', async () => {
    const { participant } = await createMembership({ club, group: null });
    await createApplication({ group, participant });

    await postImport(club, createRoster(SOFIA_ROW));

    expect(await listRows(applications)).toMatchObject([{ status: 'accepted' }]);
  });

  it('imports 5,000 rows', { timeout: 60_000 }, async () => {
    const rows = Array.from(
      { length: 5_000 },
      (_, index) => `Student ${index};;Individual lessons;;1;4;`,
    );

    await postImport(club, createRoster(...rows)).expect(200);

    expect(await listRows(memberships)).toHaveLength(5_000);
  });
});

describe('student identity', () => {
  it('adds nothing twice in parallel imports', async () => {
    await Promise.all([1, 2, 3].map(() => postImport(club, createRoster(SOFIA_ROW)).expect(200)));

    expect(await fetchRoster(club)).toMatchObject([{ debtMinor: 30_000, visitsLeft: 4 }]);
  });

  it('recognizes an imported student who has been renamed', async () => {
    await postImport(club, createRoster(SOFIA_ROW));
    await testServer.context.database.update(participants).set({ name: 'Sonia' });

    expect(await fetchRows(SOFIA_ROW)).toMatchObject([{ status: 'existing' }]);
  });

  it('recognizes a member whatever the word order and letter case', async () => {
    await createMembership({ group });

    expect(await fetchRows('MELNYK SOFIA;;dolphins;;;;')).toMatchObject([{ status: 'existing' }]);
  });

  it('does not bring back a former student', async () => {
    await createMembership({ club, group: null, status: 'left' });

    expect(await fetchRows(SOFIA_ROW)).toMatchObject([
      { status: 'existing', note: 'formerStudent' },
    ]);
  });

  it.each([
    ['one child in two groups', ['Anna;05.03.2016;Dolphins;;;;', 'Anna;05.03.2016;Sharks;;;;'], 1],
    ['one undated child in two groups', ['Anna;;Dolphins;;;;', 'Anna;;Sharks;;;;'], 1],
    ['different birth dates', ['Anna;05.03.2016;Dolphins;;;;', 'Anna;06.04.2017;Dolphins;;;;'], 2],
    ['different phones', ['Anna;;Dolphins;0671234567;;;', 'Anna;;Sharks;0501234567;;;'], 2],
  ])('identifies same-named rows with %s', async (_description, rows, participantCount) => {
    await createGroup({ club, name: 'Sharks' });

    await postImport(club, createRoster(...rows)).expect(200);
    await postImport(club, createRoster(...rows)).expect(200);

    expect(await listRows(participants)).toHaveLength(participantCount);
    expect(await listRows(memberships)).toHaveLength(2);
  });

  it('adds a repeated row once', async () => {
    expect(await fetchRows(SOFIA_ROW, SOFIA_ROW)).toMatchObject([
      { status: 'new' },
      { status: 'existing', note: 'repeatedRow' },
    ]);
  });

  it('reports a repeated student with another debt', async () => {
    const rows = await fetchRows('Anna;;Dolphins;;300;;', 'Anna;;Dolphins;;500;;');

    expect(rows[1].issues).toMatchObject([{ code: 'row_conflict' }]);
  });

  it('reports an undated row that fits two students', async () => {
    const rows = await fetchRows(
      'Anna;;Individual lessons;;;;',
      'Anna;05.03.2016;Dolphins;;;;',
      'Anna;06.04.2017;Dolphins;;;;',
    );

    expect(rows[0].issues).toMatchObject([{ code: 'student_ambiguous' }]);
  });
});

describe('groups', () => {
  it('lists unknown groups and rows without a group', async () => {
    const { groups } = await fetchPreview(
      club,
      createRoster('Anna;;Whales;;;;', 'Olha;;WHALES;;;;', 'Marko;;;;;;'),
    );

    expect(groups).toEqual([
      { sourceName: 'Whales', rowCount: 2, target: null },
      { sourceName: '', rowCount: 1, target: null },
    ]);
  });

  it('puts rows into the assigned groups', async () => {
    const groupAssignments = [
      { sourceName: 'Whales', groupId: null },
      { sourceName: '', groupId: group.id },
    ];

    await postImport(club, createRoster('Anna;;Whales;;;;', 'Marko;;;;;;'), { groupAssignments });

    expect(await fetchRoster(club)).toMatchObject([{ groupId: null }, { groupId: group.id }]);
  });

  it('returns 422 when the assigned group is in another club', async () => {
    const groupAssignments = [{ sourceName: 'Dolphins', groupId: (await createGroup()).id }];

    await postImport(club, createRoster(SOFIA_ROW), { groupAssignments }).expect(422);

    expect(await listRows(memberships)).toEqual([]);
  });

  it('shows exceeded capacity in the preview', async () => {
    await createMembership({ group });

    const { groups } = await fetchPreview(
      club,
      createRoster('Anna;;Dolphins;;;;', 'Olha;;Dolphins;;;;'),
    );

    expect(groups[0].target).toMatchObject({ capacity: 2, memberCount: 3, isOverCapacity: true });
  });

  it('admits one of two parallel imports that compete for the last vacancy', async () => {
    await createMembership({ group });

    const responses = await Promise.all(
      ['Anna', 'Olha'].map((name) => postImport(club, createRoster(`${name};;Dolphins;;;;`))),
    );

    expect(responses.map(({ body }) => body.code).sort()).toEqual([
      'import_capacity_exceeded',
      undefined,
    ]);
  });
});

describe('faulty rows', () => {
  const AMBIGUOUS_ROW = 'Anna;05/03/2016;Dolphins;;;;';

  it('names the row, column, value and fix', async () => {
    const [row] = await fetchRows('', 'Anna;;Dolphins;;1.200;;');

    expect(row).toMatchObject({
      rowNumber: 3,
      issues: [
        {
          columnLetter: 'E',
          value: '1.200',
          message: 'This can mean thousands or a fraction. Write it as 1200 or 1.20',
        },
      ],
    });
  });

  it('imports nothing while a row is faulty', async () => {
    await postImport(club, createRoster(SOFIA_ROW, AMBIGUOUS_ROW)).expect(422);

    expect(await fetchRoster(club)).toEqual([]);
  });

  it('imports the other rows with skipsFaultyRows', async () => {
    await postImport(club, createRoster(SOFIA_ROW, AMBIGUOUS_ROW), { skipsFaultyRows: true });

    expect(await fetchRoster(club)).toMatchObject([{ participantName: 'Sofia Melnyk' }]);
  });

  it('reads an ambiguous date in the given order', async () => {
    const { rows } = await fetchPreview(club, createRoster(AMBIGUOUS_ROW), {
      dateOrder: 'monthFirst',
    });

    expect(rows[0].birthDate).toBe('2016-05-03');
  });

  it('reads an ambiguous date in the order that another date proves', async () => {
    const rows = await fetchRows(AMBIGUOUS_ROW, 'Olha;25/03/2016;Dolphins;;;;');

    expect(rows[0].birthDate).toBe('2016-03-05');
  });
});
