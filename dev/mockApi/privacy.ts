import type { HttpHandler } from 'msw';

import type { AccountDeletionPreview, ClubDeletionPreview } from '@/api/generated/api.schemas';

import { SAMPLE_CHILD, SAMPLE_USER } from './accounts';
import { SAMPLE_CLUB } from './clubs';
import { createHandler } from './handlers';

export const privacyHandlers: HttpHandler[] = [
  createHandler('get', '/me/export', () => ({ account: SAMPLE_USER })),
  createHandler<AccountDeletionPreview>('get', '/me/deletion-preview', () => ({
    ownedClubs: [],
    participants: [
      { id: SAMPLE_CHILD.id, name: SAMPLE_CHILD.name, isErased: true, currentMembershipCount: 1 },
    ],
  })),
  createHandler('delete', '/me', () => undefined),
  createHandler<ClubDeletionPreview>('get', '/clubs/:id/deletion-preview', () => ({
    clubName: SAMPLE_CLUB.name,
    studentCount: 24,
    pendingApplicationCount: 3,
    unpaidMinor: 360_000,
    currency: 'UAH',
  })),
  createHandler('delete', '/clubs/:id', () => undefined),
];
