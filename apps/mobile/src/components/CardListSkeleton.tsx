import type { ComponentProps, ReactNode } from 'react';

import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonRow } from './SkeletonRow';

export function CardListSkeleton(rowProps: ComponentProps<typeof SkeletonRow>): ReactNode {
  return (
    <Skeleton count={4}>
      <Card>
        <SkeletonRow {...rowProps} />
      </Card>
    </Skeleton>
  );
}
