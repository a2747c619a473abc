import { describe, expect, it } from 'vitest';

import { payments } from '../../src/models/finance.js';
import {
  createCharge,
  createClub,
  createGroup,
  createMembership,
  createParticipant,
  createPass,
  createSession,
  insertRow,
} from '../support/factories.js';
import { markSession } from '../support/financeFactories.js';
import { scheduleLesson, sellPackage } from '../support/lessonFactories.js';
import { downloadExport, postImport, readSheets } from '../support/spreadsheetFactories.js';
import { requestAs } from '../support/testServer.js';

/** Creates a club with a debtor who holds a pass, and a paused student of individual lessons. */
async function createRunningClub() {
  const membership = await createMembership();
  const { club } = membership;
  await createCharge(membership, { amountMinor: 120_050, dueDate: '2027-03-07' });
  await createPass(membership, { visitsLeft: 3 });
  const participant = await createParticipant({
    guardian: null,
    name: '=1+1',
    birthDate: null,
  });
  const pausedMembership = await createMembership({
    club,
    group: null,
    participant,
    enteredContact: { guardianPhone: '+380671234567' },
    status: 'paused',
  });
  await createPass(pausedMembership, { visits: null });
  return club;
}

describe('roster', () => {
  it('lists the students with names as text', async () => {
    const { Students } = await readSheets(
      await downloadExport(await createRunningClub(), 'roster'),
    );

    const validTo = new Date('2027-03-30');
    expect(Students.slice(1)).toEqual([
      ['=1+1', null, 'Individual lessons', null, '+380671234567', null, 0, null, validTo, 'Paused'],
      [
        'Sofia Melnyk',
        new Date('2016-05-20'),
        'Dolphins',
        'Iryna Melnyk',
        null,
        expect.stringMatching(/@example.com$/),
        1200.5,
        3,
        validTo,
        'Active',
      ],
    ]);
  });

  it('imports into the same club with nothing new', async () => {
    const club = await createRunningClub();

    const response = await postImport(club, await downloadExport(club, 'roster'));

    expect(response.body.rowCounts).toEqual({ new: 0, existing: 2, faulty: 0 });
  });

  it.each(['en', 'uk'])('imports into an empty club unchanged in language %s', async (language) => {
    const file = await downloadExport(await createRunningClub(), 'roster', language);
    const { club } = await createGroup();

    await postImport(club, file).expect(200);

    expect(await readSheets(await downloadExport(club, 'roster', language))).toEqual(
      await readSheets(file),
    );
  });
});

describe('attendance', () => {
  it('has a column for each class of the month that is not cancelled', async () => {
    const group = await createGroup({ name: 'Діти 6/8' });
    const membership = await createMembership({ group });
    await createMembership({ group, participant: await createParticipant({ name: 'Taras' }) });
    await markSession(membership, await createSession(group, { date: '2027-02-28' }));
    await markSession(membership, await createSession(group, { date: '2027-03-01' }));
    await markSession(membership, await createSession(group, { date: '2027-03-03' }), 'absent');
    await createSession(group, { date: '2027-03-05', status: 'cancelled' });

    expect(
      await readSheets(await downloadExport(group.club, 'attendance?month=2027-03', 'uk')),
    ).toEqual({
      '1. Діти 6 8': [
        [
          'Учень',
          '01.03 17:00',
          '03.03 17:00',
          'На занятті (+)',
          'Пропуск (н)',
          'Поважна причина (пп)',
        ],
        ['Sofia Melnyk', '+', 'н', 1, 1, 0],
        ['Taras', null, null, 0, 0, 0],
      ],
    });
  });

  it('lists individual lessons in the time zone of the club', async () => {
    const membership = await createMembership({ group: null });
    await scheduleLesson(await sellPackage({ membership }), { startsAt: '2027-03-12T14:00:00Z' });

    const sheets = await readSheets(
      await downloadExport(membership.club, 'attendance?month=2027-03'),
    );

    expect(sheets['Individual lessons'][1]).toEqual([
      'Sofia Melnyk',
      new Date('2027-03-12'),
      '16:00',
      'Planned',
    ]);
  });

  it('has only a header in a month without classes', async () => {
    const sheets = await readSheets(
      await downloadExport(await createClub(), 'attendance?month=2027-03'),
    );

    expect(sheets).toEqual({ Attendance: [['Name', 'Date', 'Time', 'Status']] });
  });
});

describe('payments', () => {
  it('lists the payments of the month that are not voided, with their total', async () => {
    const { id: membershipId, club } = await createMembership();
    const values = {
      clubId: club.id,
      membershipId,
      amountMinor: 50_050,
      method: 'cash',
      recordedBy: club.owner.id,
    };
    await insertRow(payments, { ...values, paymentDate: '2027-02-28' });
    await insertRow(payments, { ...values, paymentDate: '2027-02-10', voidedAt: new Date() });
    await insertRow(payments, { ...values, paymentDate: '2027-03-01' });

    const { Payments } = await readSheets(await downloadExport(club, 'payments?month=2027-02'));

    expect(Payments.slice(1)).toEqual([
      [new Date('2027-02-28'), 'Sofia Melnyk', 'Dolphins', 500.5, 'Cash', 'Olena Koval'],
      ['Total', null, null, 500.5],
    ]);
  });

  it('returns 422 for an impossible month', async () => {
    const club = await createClub();

    const response = await requestAs(club.owner).get(
      `/clubs/${club.id}/exports/payments?month=2027-13`,
    );

    expect(response.status).toBe(422);
  });
});
