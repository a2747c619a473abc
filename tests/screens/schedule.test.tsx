import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { createErrorHandler } from '@/dev/mockApi/handlers';
import { SAMPLE_LESSON, SAMPLE_PACKAGE_LIST } from '@/dev/mockApi/lessons';
import {
  SAMPLE_FAMILY_ENTRY,
  SAMPLE_FAMILY_SCHEDULE,
  SAMPLE_SESSION,
} from '@/dev/mockApi/schedule';

import { fillField, pressButton, pressText } from '../support/interactions';
import { mockApi, mockRoute } from '../support/mockApi';
import { renderApp, renderScreen } from '../support/renderApp';

function renderMyClasses(scheduleValues) {
  mockRoute('get', '/me/schedule', { ...SAMPLE_FAMILY_SCHEDULE, ...scheduleValues });
  return renderScreen('Home', { screen: 'MyClasses', params: { date: SAMPLE_SESSION.date } });
}

describe('Manage', () => {
  it('opens the attendance sheet in one tap', async () => {
    await renderApp({ roles: ['coach'] });

    await pressButton('Mark attendance');

    await screen.findByText('Save attendance');
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'AttendanceSheet',
      params: { sessionId: 'session-1' },
    });
  });

  it('offers an invitation code to a coach without a club', async () => {
    mockRoute('get', '/me/dashboard', { clubs: [], overview: null });

    await renderApp({ roles: ['coach'] });

    expect(await screen.findByText('I have an invitation code')).toBeOnTheScreen();
  });

  it('switches the club and stores the choice', async () => {
    await renderApp({ roles: ['coach'] });

    await pressButton(/Dnipro Swim School/);
    await pressText('Gambit Chess Club');

    expect(await screen.findByText('Families cannot find this club yet.')).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('selected-clubs')).toContain('club-2');
  });
});

describe('My classes', () => {
  it('opens the child form for a parent without children', async () => {
    mockRoute('get', '/participants', { items: [] });
    await renderScreen('Home', { screen: 'MyClasses' }, { roles: ['parent'] });

    await pressButton('Add a child');

    expect(await screen.findByLabelText('Child’s name')).toBeOnTheScreen();
  });

  it("shows the time in the club's zone and names the zone", async () => {
    await renderMyClasses({});

    expect(await screen.findByText('17:00')).toBeOnTheScreen();
    expect(screen.getByText('Dnipro Swim School · Kyiv time')).toBeOnTheScreen();
  });

  it('shows a cancellation instead of the pass warning', async () => {
    await renderMyClasses({
      items: [{ ...SAMPLE_FAMILY_ENTRY, status: 'cancelled', hasOneVisitLeft: true }],
    });

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('1 visit left')).toBeNull();
  });

  it('keeps the switcher and pending applications beside "No classes yet"', async () => {
    await renderMyClasses({
      items: [],
      nextEntry: null,
      membershipCount: 0,
      pendingApplicationCount: 1,
    });

    expect(await screen.findByText('No classes yet')).toBeOnTheScreen();
    expect(await screen.findByRole('radio', { name: 'Everyone' })).toBeChecked();
    expect(screen.getByText('1 application is pending')).toBeOnTheScreen();
  });
});

describe('club schedule', () => {
  it('moves to the next week', async () => {
    await renderScreen('ClubSchedule', { clubId: 'club-1', date: '2025-03-12' });

    fireEvent.press((await screen.findAllByRole('button', { name: 'Next week' }))[0]);

    expect(await screen.findByText('17–23 March 2025')).toBeOnTheScreen();
  });

  it('opens the group editor for the series', async () => {
    await renderScreen('Session', { sessionId: 'session-1' });

    await pressButton(/Move or cancel/);
    await pressButton(/Change the weekly schedule/);

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: 'GroupEditor',
        params: { groupId: 'group-1' },
      }),
    );
  });

  it('requires a time for an extra class', async () => {
    await renderScreen('AddSession', { clubId: 'club-1', date: '2027-03-12' });

    await pressButton('Add a class');

    expect(await screen.findByText('A time is required')).toBeOnTheScreen();
  });

  it("shows the server's refusal of a move", async () => {
    const message = 'This class has attendance marks';
    mockApi.use(
      createErrorHandler('patch', '/sessions/:id', 422, {
        code: 'session_move_attended',
        message,
        fieldErrors: { startsAt: message },
      }),
    );
    await renderScreen('MoveSession', { sessionId: 'session-1' });

    await pressButton('Move this class');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('requires both dates of a holiday', async () => {
    await renderScreen('Holidays', { clubId: 'club-1' });
    await screen.findByText('All groups · Spring break');

    await pressButton('Add holidays');
    await pressButton('Cancel classes');

    expect(await screen.findAllByText('A date is required')).toHaveLength(2);
  });
});

it.each([
  ['CancelSession', '/sessions/:id', SAMPLE_SESSION],
  ['CancelLesson', '/lessons/:id', SAMPLE_LESSON],
])('%s sends the reason', async (screenName, path, result) => {
  const bodies = mockRoute('patch', path, result);
  await renderScreen(screenName, { sessionId: 'session-1', lessonId: 'lesson-1' });

  await fillField('Reason', 'Power cut');
  await pressButton(/^Cancel/);

  await screen.findByText(/^(Class|Lesson) cancelled$/);
  expect(bodies).toEqual([{ status: 'cancelled', cancelReason: 'Power cut' }]);
});

it('asks before resetting the calendar link', async () => {
  await renderScreen('CalendarSubscription');

  await pressButton(/Reset link/);

  expect(await screen.findByText(/The old link stops working/)).toBeOnTheScreen();
});

describe('individual lessons', () => {
  it('shows how far each student is scheduled', async () => {
    await renderScreen('IndividualLessons', { clubId: 'club-1' });

    expect(await screen.findByText(/^scheduled until 12 March/)).toBeOnTheScreen();
    expect(screen.getByText('No lessons planned')).toBeOnTheScreen();
  });

  it("previews the server's total for the chosen student's package", async () => {
    await renderScreen('SelectLessonStudent', { clubId: 'club-1' });
    await pressButton(/Daryna Melnyk/);

    await fillField('Package price', '1000');

    expect(await screen.findByText(/^999,99/)).toBeOnTheScreen();
  });

  it('schedules the remaining lessons weekly in one request', async () => {
    const bodies = mockRoute('post', '/lessons', SAMPLE_LESSON);
    await renderScreen('ScheduleLessons', { membershipId: 'membership-1', packageId: 'package-1' });

    await pressText('Repeat weekly');
    await pressButton('Schedule 3 lessons');

    await screen.findByText('3 lessons scheduled');
    expect(bodies).toMatchObject([{ packageId: 'package-1', weekCount: 3, durationMin: 45 }]);
  });

  it('warns of a clash when a lesson is moved', async () => {
    await renderScreen('Lesson', { lessonId: 'lesson-1' });

    await pressButton(/Move lesson/);

    expect(await screen.findByText('Clashes with your schedule')).toBeOnTheScreen();
  });

  it('is read-only for a family', async () => {
    mockRoute('get', '/memberships/:id/packages', {
      ...SAMPLE_PACKAGE_LIST,
      isCoach: false,
    });

    await renderScreen('StudentLessons', { membershipId: 'membership-1' });

    await screen.findByText('4 lessons');
    expect(screen.queryByRole('button', { name: /package|Schedule/ })).toBeNull();
  });
});
