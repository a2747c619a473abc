import { describe, expect, it } from 'vitest';

import { progressNotes } from '../../src/models/progressNotes.js';
import { createMembership, createParticipant, insertRow } from '../support/factories.js';
import { NOW, requestAs } from '../support/testServer.js';

function insertNote({ id, clubId }, text) {
  return insertRow(progressNotes, { clubId, membershipId: id, text });
}

function postNote({ id, club }, text) {
  return requestAs(club.owner).post('/progress-notes').send({ membershipId: id, text });
}

async function fetchFamilyNotes(guardian, query = {}) {
  const { body } = await requestAs(guardian).get('/me/progress-notes').query(query).expect(200);
  return body.items;
}

describe('progress notes', () => {
  it("shows a coach's note to the family", async () => {
    const membership = await createMembership();

    await postNote(membership, '  Swam 25 metres.  ').expect(201);

    expect(await fetchFamilyNotes(membership.guardian)).toMatchObject([
      {
        text: 'Swam 25 metres.',
        authorName: 'Olena Koval',
        participantName: 'Sofia Melnyk',
        editedAt: null,
      },
    ]);
  });

  it.each([
    ['blank', '  '],
    ['oversized', 'a'.repeat(2_001)],
  ])('returns 422 for %s text', async (_description, text) => {
    const response = await postNote(await createMembership(), text);

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([422, ['text']]);
  });

  it('records the time of an edit', async () => {
    const membership = await createMembership();
    const note = await insertNote(membership, 'Swam 25 metres.');

    const { body } = await requestAs(membership.club.owner)
      .patch(`/progress-notes/${note.id}`)
      .send({ text: 'Swam 50 metres.' });

    expect(body).toMatchObject({ text: 'Swam 50 metres.', editedAt: NOW });
  });

  it('deletes a note', async () => {
    const membership = await createMembership();
    const { body: note } = await postNote(membership, 'Swam 25 metres.');

    await requestAs(membership.club.owner).delete(`/progress-notes/${note.id}`).expect(204);

    expect(await fetchFamilyNotes(membership.guardian)).toEqual([]);
  });

  it("omits another family's notes", async () => {
    const { group, guardian } = await createMembership();
    await insertNote(await createMembership({ group }), 'Swam 25 metres.');

    expect(await fetchFamilyNotes(guardian)).toEqual([]);
  });

  it("filters a family's notes by participantId", async () => {
    const membership = await createMembership();
    const { guardian, participantId } = membership;
    const participant = await createParticipant({ guardian });
    await insertNote(membership, 'First child');
    await insertNote(await createMembership({ participant }), 'Second child');

    expect(await fetchFamilyNotes(guardian, { participantId })).toMatchObject([
      { text: 'First child' },
    ]);
  });

  it('pages from the newest note to the oldest', async () => {
    const membership = await createMembership();
    for (let index = 1; index <= 31; index += 1) await insertNote(membership, `Note ${index}`);
    const path = `/memberships/${membership.id}/progress-notes`;
    const { body: firstPage } = await requestAs(membership.club.owner).get(path);

    const { body } = await requestAs(membership.club.owner)
      .get(path)
      .query({ cursor: firstPage.nextCursor });

    expect(body).toMatchObject({ items: [{ text: 'Note 1' }], nextCursor: null });
  });
});
