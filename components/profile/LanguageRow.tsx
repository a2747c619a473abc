import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { LANGUAGE_NAMES, saveLanguage, useLanguage } from '@/context/language';
import { LANGUAGES } from '@/locales/i18n';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Row
        icon="web"
        title={t('profile.settings.language')}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title={t('profile.settings.language')}
        visible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(value) => void saveLanguage(value)}
      />
    </>
  );
}
