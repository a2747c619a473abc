import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/theme';

import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { Stack } from './Stack';

interface RowsSkeletonProps {
  count?: number;
  showAvatar?: boolean;
  /** `Skeleton` blocks above the rows. */
  children?: ReactNode;
}

export function RowsSkeleton({
  count = 6,
  showAvatar = true,
  children,
}: RowsSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {children}
      <Stack gap="sm">
        {Array.from({ length: count }, (_, index) => (
          <Card key={index} variant="filled" style={styles.row}>
            {showAvatar && <Skeleton width={40} height={40} radius={RADIUS.full} />}
            <Stack fill gap="sm">
              <Skeleton width="60%" />
              <Skeleton width="35%" height={10} />
            </Stack>
          </Card>
        ))}
      </Stack>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { height: 61, flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
});
