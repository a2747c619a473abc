import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StudentContact } from '@/api/generated/api.schemas';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { startCall } from '@/utils/calls';
import { formatPhone } from '@/utils/phone';
import { showErrorToast } from '@/utils/toast';

export function StudentContactRow({ contact }: { contact: StudentContact }): ReactElement {
  const { t } = useTranslation();
  const { phone, email } = contact;
  const typeName = t(`students.profile.contactTypes.${contact.contactType}`);
  const name = contact.name || typeName;

  function composeEmail(): void {
    openURL(`mailto:${email}`).catch(() =>
      showErrorToast(t('students.profile.emailFailed', { email })),
    );
  }

  return (
    <Row
      title={name}
      subtitle={contact.name && typeName}
      actions={
        <>
          {email ? (
            <IconButton
              icon="email-outline"
              label={t('students.profile.sendEmail', { name })}
              onPress={composeEmail}
            />
          ) : null}
          {phone ? (
            <IconButton
              variant="inverse"
              icon="phone"
              label={t('students.profile.call', { name })}
              onPress={() => startCall(phone)}
            />
          ) : null}
        </>
      }
    >
      <Text selectable variant="captionBold" numberOfLines={1}>
        {phone ? formatPhone(phone) : email}
      </Text>
    </Row>
  );
}
