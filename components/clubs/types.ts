import type { ReactNode } from 'react';

import type { Club, UpdateClubInput } from '@/api/generated/api.schemas';

/** A form that edits some of a club's fields and sends only those. */
export interface ClubSectionFormProps {
  header: ReactNode;
  club: Club;
  onSave: (request: UpdateClubInput) => Promise<void>;
}
