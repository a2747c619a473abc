import type { ReactElement, ReactNode } from 'react';

import type { MembershipFinance } from '@/api/generated/api.schemas';
import { useGetMembershipFinance } from '@/api/generated/finance';
import { FinanceHeader } from '@/components/finance/FinanceHeader';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { ScreenLoader } from '@/components/ui/ScreenLoader';

export interface MembershipFormProps {
  finance: MembershipFinance;
  header: ReactElement;
}

interface MembershipFormLoaderProps {
  membershipId: string;
  title: string;
  children: (formProps: MembershipFormProps) => ReactNode;
}

/** Loads a membership's finance, then renders a form under a header that names the student. */
export function MembershipFormLoader({
  membershipId,
  title,
  children,
}: MembershipFormLoaderProps): ReactElement {
  const query = useGetMembershipFinance(membershipId);
  const header = <FinanceHeader title={title} subtitle={query.data?.participantName} />;

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton />}>
      {(finance) => children({ finance, header })}
    </ScreenLoader>
  );
}
