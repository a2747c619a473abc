import type { ReactElement } from 'react';

import { CONTROL_HEIGHT, RADIUS } from '@/constants/theme';

import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { Stack } from './Stack';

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
