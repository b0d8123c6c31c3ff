import { YStack, type StackProps } from './Stack';

/** A block in the shape of content that is loading. */
export function Skeleton(props: Readonly<StackProps>) {
  return <YStack borderRadius="$card" backgroundColor="$surface" {...props} />;
}

export function SkeletonList({
  count = 5,
  height = 72,
}: Readonly<{ count?: number; height?: number }>) {
  return (
    <YStack gap="$md">
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} opacity={1 - index / (count + 1)} />
      ))}
    </YStack>
  );
}
