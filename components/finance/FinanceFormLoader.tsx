import type { ReactElement, ReactNode } from 'react';

import type { MembershipFinance } from '@/api/generated/api.schemas';
import { useGetMembershipFinance } from '@/api/generated/finance';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { ScreenLoader } from '@/components/ui/ScreenLoader';

import { FinanceHeader } from './FinanceHeader';

export interface FinanceFormProps {
  finance: MembershipFinance;
  header: ReactElement;
}

interface FinanceFormLoaderProps {
  membershipId: string;
  title: string;
  children: (formProps: FinanceFormProps) => ReactNode;
}

/** Loads a membership's finance, then renders a form under a header that names the student. */
export function FinanceFormLoader({
  membershipId,
  title,
  children,
}: FinanceFormLoaderProps): ReactElement {
  const query = useGetMembershipFinance(membershipId);
  const header = <FinanceHeader title={title} subtitle={query.data?.participantName} />;

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton />}>
      {(finance) => children({ finance, header })}
    </ScreenLoader>
  );
}
