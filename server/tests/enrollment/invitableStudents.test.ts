import { beforeEach, expect, it } from 'vitest';

import { createGroup, createMembership } from '../support/factories.js';
import { createCsvFile, postImport } from '../support/spreadsheetFactories.js';
import { requestAs } from '../support/testServer.js';

let group;
let club;
beforeEach(async () => {
  group = await createGroup();
  club = group.club;
  await postImport(
    club,
    createCsvFile('Name;Group', 'Marko;Dolphins', 'Anna;Dolphins', 'Anna;Individual lessons'),
  );
});

async function fetchInvitableStudents() {
  const path = `/clubs/${club.id}/invitable-students`;
  return (await requestAs(club.owner).get(path).expect(200)).body.items;
}

it('lists each student without a guardian once', async () => {
  await createMembership({ group });

  expect(await fetchInvitableStudents()).toMatchObject([
    { participantName: 'Anna' },
    { participantName: 'Marko' },
  ]);
});

it('marks the student who has an invitation', async () => {
  const [{ membershipId }] = await fetchInvitableStudents();

  await requestAs(club.owner)
    .post('/invitations')
    .send({ kind: 'student', targetId: membershipId })
    .expect(201);

  expect(await fetchInvitableStudents()).toMatchObject([{ isInvited: true }, { isInvited: false }]);
});
