import { findFeaturedSession } from '@/components/manage/featuredSession';

function createSession(time, status) {
  return {
    id: time,
    entryType: 'session',
    startsAt: `2027-03-10T${time}:00Z`,
    durationMin: 60,
    status,
    counts: { studentCount: 5 },
  };
}

describe('findFeaturedSession at 12:30', () => {
  it.each([
    [['planned', 'planned', 'planned'], '12:00'],
    [['planned', 'held', 'planned'], '14:00'],
    [['planned', 'cancelled', 'cancelled'], '10:00'],
    [['held', 'held', 'cancelled'], '12:00'],
    [['held', 'cancelled', 'cancelled'], undefined],
  ])('with statuses %j chooses %s', (statuses, expectedId) => {
    const sessions = ['10:00', '12:00', '14:00'].map((time, index) =>
      createSession(time, statuses[index]),
    );

    expect(findFeaturedSession(sessions, Date.parse('2027-03-10T12:30:00Z'))?.id).toBe(expectedId);
  });
});
