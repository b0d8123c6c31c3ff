import { Skeleton, SkeletonList } from '@/components/ui/Skeleton';

/** The shape of an event banner above a list of options. */
export function OrderSkeleton({ bannerHeight }: Readonly<{ bannerHeight: number }>) {
  return (
    <>
      <Skeleton height={bannerHeight} />
      <Skeleton height={22} width={120} marginTop="$sm" />
      <SkeletonList count={4} height={64} />
    </>
  );
}
