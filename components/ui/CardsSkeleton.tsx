import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Stack } from '@/components/ui/Stack';
import { RADIUS } from '@/constants/theme';

interface CardsSkeletonProps {
  count?: number;
  showImage?: boolean;
}

export function CardsSkeleton({ count = 4, showImage = false }: CardsSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Inline gap="md">
            {showImage && <Skeleton width={88} height={88} radius={RADIUS.control} />}
            <Stack fill>
              <Skeleton width="70%" height={20} />
              <Skeleton width="90%" height={12} />
              <Inline justify="space-between">
                <Skeleton width="25%" height={12} />
                <Skeleton width="35%" height={18} />
              </Inline>
            </Stack>
          </Inline>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
