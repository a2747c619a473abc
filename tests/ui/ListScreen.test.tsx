import { onlineManager, useQuery } from '@tanstack/react-query';
import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ApiError } from '@/api/errors';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { Row } from '@/components/ui/Row';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';

import { renderInStack } from './renderInStack';

const fetchNames = jest.fn<Promise<string[]>, []>();

async function renderList(cachedNames?: string[]): Promise<void> {
  function StudentsScreen(): ReactElement {
    const query = useQuery({
      queryKey: ['names'],
      queryFn: () => fetchNames(),
      initialData: cachedNames,
      initialDataUpdatedAt: new Date(2027, 0, 11, 16, 42).getTime(),
      staleTime: Infinity,
    });

    return (
      <ListScreen
        header={<Header title="Students" />}
        query={query}
        skeleton={<RowsSkeleton />}
        emptyState={<EmptyState icon="account-group-outline" title="No students yet" />}
        getItems={(names) => names}
        keyExtractor={(name) => name}
        renderItem={(name) => <Row title={name} />}
      />
    );
  }

  await renderInStack(StudentsScreen);
}

async function pullToRefresh(): Promise<void> {
  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

function setKeyboardHeight(height: number): void {
  (useKeyboardState as jest.Mock).mockImplementation((selector) =>
    selector({ isVisible: height > 0, height }),
  );
}

beforeEach(() => {
  setKeyboardHeight(0);
  fetchNames.mockReset();
  onlineManager.setOnline(true);
});

it('displays the skeleton while loading', async () => {
  fetchNames.mockReturnValue(new Promise(() => {}));

  await renderList();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('displays the empty state when there are no items', async () => {
  await renderList([]);

  expect(screen.getByText('No students yet')).toBeOnTheScreen();
});

it('loads the items when Retry is pressed after an error', async () => {
  fetchNames
    .mockRejectedValueOnce(new ApiError('Timed out', { kind: 'timeout' }))
    .mockResolvedValue(['Anna']);
  await renderList();

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Anna')).toBeOnTheScreen();
});

it('refetches on pull-to-refresh', async () => {
  fetchNames.mockResolvedValue(['Taras']);
  await renderList(['Anna']);

  await pullToRefresh();

  expect(await screen.findByText('Taras')).toBeOnTheScreen();
});

it('displays the offline banner over cached items', async () => {
  await renderList(['Anna']);

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByText('Offline, last updated 16:42')).toBeOnTheScreen();
  expect(screen.getByText('Anna')).toBeOnTheScreen();
});

it('displays the offline banner when the server is unreachable', async () => {
  fetchNames.mockRejectedValue(new ApiError('Unreachable', { kind: 'offline' }));
  await renderList(['Anna']);

  await pullToRefresh();

  expect(await screen.findByText('Offline, last updated 16:42')).toBeOnTheScreen();
});

it('displays an error when offline without cached items', async () => {
  onlineManager.setOnline(false);

  await renderList();

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
});

it('hides cached items after a 403 response', async () => {
  fetchNames.mockRejectedValue(new ApiError('No access', { kind: 'response', status: 403 }));
  await renderList(['Anna']);

  await pullToRefresh();

  expect(await screen.findByText('No access')).toBeOnTheScreen();
  expect(screen.queryByText('Anna')).toBeNull();
});

it('extends the list by the height of the open keyboard', async () => {
  setKeyboardHeight(300);

  await renderList(['Anna']);

  expect(screen.getByTestId('keyboard-spacer')).toHaveStyle({ height: 300 });
});
