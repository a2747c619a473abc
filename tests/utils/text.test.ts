import { matchesSearchText, shortenParticipantName } from '@/utils/text';

describe('shortenParticipantName', () => {
  it.each([
    [['Sofia Melnyk', 'Marko Melnyk'], 'Sofia'],
    [['Мельник Софія', 'Мельник Марко'], 'Мельник Софія'],
    [['Мельник Софія'], 'Мельник Софія'],
  ])('shortens the first of %j to %s', (names, expectedName) => {
    expect(shortenParticipantName(names[0], names)).toBe(expectedName);
  });
});

describe('matchesSearchText', () => {
  it.each(["дар'я", 'Дарʼя', 'бойко дар', ''])('matches Дар’я Бойко with "%s"', (searchText) => {
    expect(matchesSearchText('Дар’я Бойко', searchText)).toBe(true);
  });

  it('requires every word', () => {
    expect(matchesSearchText('Дар’я Бойко', 'бойко анна')).toBe(false);
  });
});
