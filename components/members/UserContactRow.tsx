import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CoachContact, Guardian } from '@/api/generated/api.schemas';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useUserId } from '@/context/auth';

interface UserContactRowProps {
  contact: Guardian | CoachContact;
  roleLabel?: string;
  /** Shown in a sheet. Without any, the row has no menu button. */
  actions: SheetAction[];
}

export function UserContactRow({ contact, roleLabel, actions }: UserContactRowProps): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = useUserId() === contact.userId;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const name = contact.displayName;

  return (
    <>
      <Row
        title={name}
        subtitle={contact.email}
        leading={<Avatar name={name} photoUrl={contact.photoUrl} />}
        actions={
          actions.length > 0 && (
            <IconButton
              icon="dots-horizontal"
              label={t('members.actionsFor', { name })}
              onPress={() => setIsSheetVisible(true)}
            />
          )
        }
      >
        {roleLabel !== undefined && <Badge tone="primary" label={roleLabel} />}
        {isCurrentUser && <Badge label={t('members.you')} />}
      </Row>
      {actions.length > 0 && (
        <ActionSheet
          visible={isSheetVisible}
          onDismiss={() => setIsSheetVisible(false)}
          title={name}
          actions={actions}
        />
      )}
    </>
  );
}
