import type { AppContext } from '../config/context.js';
import type { UserRow } from '../models/users.js';
import type { UserContact } from '../schemas/userContacts.js';
import { getPhotoUrl } from '../utils/photoUrls.js';

export function createUserContact({ environment }: AppContext, user: UserRow): UserContact {
  return {
    userId: user.id,
    displayName: user.displayName,
    email: user.email,
    photoUrl: user.photoId && getPhotoUrl(environment, user.photoId, 'thumbnail'),
  };
}
