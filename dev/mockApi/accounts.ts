import type { HttpHandler } from 'msw';

import type { AuthTokens } from '@/adapters/types/tokenStorage';
import type {
  AuthResult,
  CreateParticipantInput,
  Participant,
  ParticipantList,
  UpdateMeInput,
  User,
} from '@/api/generated/api.schemas';

import { createHandler } from './handlers';

export const SAMPLE_USER: User = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'iryna@example.com',
  isEmailVerified: true,
  hasPassword: true,
  displayName: 'Iryna Melnyk',
  phone: '+380671234567',
  photoUrl: null,
  birthDate: null,
  roles: ['parent'],
  language: 'en',
  createdAt: '2027-01-04T10:00:00.000Z',
};

export const SAMPLE_CHILD: Participant = {
  id: '00000000-0000-4000-8000-000000000011',
  ownerUserId: SAMPLE_USER.id,
  name: 'Sofia Melnyk',
  birthDate: '2016-05-20',
  age: 10,
  isSelf: false,
};

const SAMPLE_PARTICIPANTS: Participant[] = [
  SAMPLE_CHILD,
  {
    ...SAMPLE_CHILD,
    id: '00000000-0000-4000-8000-000000000012',
    name: 'Marko Melnyk',
    birthDate: '2019-09-02',
    age: 7,
  },
];

/** Returns tokens whose access token decodes like the server's. `version` makes them distinct. */
export function createTokens({
  userId = SAMPLE_USER.id,
  roles = ['parent'],
  loginId = 'login-1',
  version = 1,
} = {}): AuthTokens {
  const claims = { sub: userId, sid: `${loginId}-${userId}`, roles, exp: 4_000_000_000, version };
  const payload = btoa(JSON.stringify(claims));
  return { accessToken: `header.${payload}.signature`, refreshToken: `refresh-${version}` };
}

const TOKEN_ISSUING_PATHS = ['/auth/signup', '/auth/login', '/auth/code/verify', '/auth/refresh'];

export const accountHandlers: HttpHandler[] = [
  ...TOKEN_ISSUING_PATHS.map((path) =>
    createHandler<AuthResult>('post', path, () => ({ ...createTokens(), user: SAMPLE_USER })),
  ),
  createHandler('post', '/auth/code/request', () => undefined),
  createHandler('post', '/auth/logout', () => undefined),
  createHandler<User>('get', '/me', () => SAMPLE_USER),
  createHandler<User, UpdateMeInput>('patch', '/me', ({ body }) => ({ ...SAMPLE_USER, ...body })),
  createHandler<ParticipantList>('get', '/participants', () => ({ items: SAMPLE_PARTICIPANTS })),
  createHandler<Participant, CreateParticipantInput>('post', '/participants', ({ body }) => ({
    ...SAMPLE_CHILD,
    ...body,
  })),
];
