import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import type { HeaderTitleProps } from '@/components/ui/HeaderTitle';

interface FinanceHeaderProps extends HeaderTitleProps {
  actions?: ReactNode;
}

export function FinanceHeader(props: FinanceHeaderProps): ReactElement {
  const { t } = useTranslation();
  return <Header {...props} watermarkText={t('finance.watermark')} />;
}
