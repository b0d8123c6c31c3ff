import { Skeleton, SkeletonList } from '@/components/ui/Skeleton';

/** The shape of a screen that starts with artwork and a title. */
export function HeroSkeleton() {
  return (
    <>
      <Skeleton height={220} />
      <Skeleton height={36} width="70%" />
      <Skeleton height={20} width="45%" />
      <SkeletonList count={3} />
    </>
  );
}
