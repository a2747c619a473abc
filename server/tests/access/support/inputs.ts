import sharp from 'sharp';

export const DATE_RANGE = { startDate: '2027-03-08', endDate: '2027-03-14' };
export const FUTURE_INSTANT = '2027-03-18T14:00:00Z';

const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
export const PHOTO_FILE = { name: 'photo.png', content: await image.png().toBuffer() };

/** Returns an input builder for a path whose `{id}` is the id of the fixture's `recordName`. */
export function targetRecord(recordName, input = {}) {
  return (records) => ({ params: { id: records[recordName].id }, ...input });
}

/** Returns an input builder for a family's list, filtered by the fixture's child. */
export function filterByChild(query = {}) {
  return ({ child }) => ({ query: { ...query, participantId: child.id } });
}
