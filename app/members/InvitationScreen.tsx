import type { ReactElement } from 'react';

import { InvitationAcceptance } from '@/components/invitations/InvitationAcceptance';
import { InvitationCodeForm } from '@/components/invitations/InvitationCodeForm';

import type { ScreenProps } from '../navigation/types';

export function InvitationScreen({ route, navigation }: ScreenProps<'Invitation'>): ReactElement {
  const { code } = route.params;
  return code ? (
    <InvitationAcceptance
      key={code}
      code={code}
      onEnterOtherCode={() => navigation.setParams({ code: undefined })}
    />
  ) : (
    <InvitationCodeForm onValidCode={(validCode) => navigation.setParams({ code: validCode })} />
  );
}
