import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { XStack } from '@/components/ui/Stack';
import type { MoveOffset } from '@/utils/faqOrder';

interface MoveButtonsProps {
  name: string;
  index: number;
  itemCount: number;
  isDisabled: boolean;
  onMove: (offset: MoveOffset) => void;
}

export function MoveButtons({
  name,
  index,
  itemCount,
  isDisabled,
  onMove,
}: Readonly<MoveButtonsProps>) {
  const { t } = useTranslation();
  return (
    <XStack gap="$xs">
      <IconButton
        icon="arrow-upward"
        fill="raised"
        label={t('adminContent.faqEntry.moveUp', { name })}
        isDisabled={isDisabled || index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-downward"
        fill="raised"
        label={t('adminContent.faqEntry.moveDown', { name })}
        isDisabled={isDisabled || index === itemCount - 1}
        onPress={() => onMove(1)}
      />
    </XStack>
  );
}
