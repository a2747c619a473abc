import { shortenParticipantName } from '@/utils/text';

describe('shortenParticipantName', () => {
  it.each([
    [['Sofia Melnyk', 'Marko Melnyk'], 'Sofia'],
    [['Мельник Софія', 'Мельник Марко'], 'Мельник Софія'],
    [['Мельник Софія'], 'Мельник Софія'],
  ])('shortens the first of %j to %s', (names, expectedName) => {
    expect(shortenParticipantName(names[0], names)).toBe(expectedName);
  });
});
