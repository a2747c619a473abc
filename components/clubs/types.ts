import type { ReactNode } from 'react';

import type { Club, UpdateClubRequest } from '@/api/generated/api.schemas';

/** A form that edits some of a club's fields and sends only those. */
export interface ClubSectionFormProps {
  header: ReactNode;
  club: Club;
  onSave: (request: UpdateClubRequest) => Promise<void>;
}
