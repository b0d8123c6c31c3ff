import { Skeleton } from '@/components/ui/Skeleton';
import { XStack } from '@/components/ui/Stack';

const KEY_ROW_INDEXES = [0, 1, 2, 3];
const KEY_INDEXES = [0, 1, 2];

export function CashierSkeleton() {
  return (
    <>
      <Skeleton height={48} />
      <Skeleton height={72} width={200} alignSelf="center" marginVertical={56} />
      {KEY_ROW_INDEXES.map((rowIndex) => (
        <XStack key={rowIndex} gap="$sm">
          {KEY_INDEXES.map((keyIndex) => (
            <Skeleton key={keyIndex} flex={1} height={80} borderRadius="$tile" />
          ))}
        </XStack>
      ))}
    </>
  );
}
