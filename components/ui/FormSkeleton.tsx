import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Stack } from '@/components/ui/Stack';
import { CONTROL_HEIGHT, RADIUS } from '@/constants/theme';

interface FormSkeletonProps {
  count?: number;
}

export function FormSkeleton({ count = 4 }: FormSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Stack key={index} gap="sm">
          <Skeleton width="30%" />
          <Skeleton height={CONTROL_HEIGHT} radius={RADIUS.control} />
        </Stack>
      ))}
    </SkeletonGroup>
  );
}
