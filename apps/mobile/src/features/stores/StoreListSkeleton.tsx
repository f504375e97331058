import type { ReactNode } from 'react';

import { Skeleton } from '../../components/Skeleton';
import { SkeletonRow } from '../../components/SkeletonRow';

export function StoreListSkeleton(): ReactNode {
  return (
    <Skeleton count={3}>
      <SkeletonRow leading="thumbnail" />
    </Skeleton>
  );
}
