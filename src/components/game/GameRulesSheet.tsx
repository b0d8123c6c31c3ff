import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { XStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { GuessHistory } from './GuessHistory';

const RULES = [
  { key: 'code', icon: 'lock', color: 'accent' },
  { key: 'guesses', icon: 'dialpad', color: 'accent' },
  { key: 'exact', icon: 'check-circle', color: 'success' },
  { key: 'misplaced', icon: 'swap-horiz', color: 'warning' },
  { key: 'winner', icon: 'emoji-events', color: 'coin' },
] as const;

const EXAMPLE_SECRET_CODE = '1123';
const EXAMPLE_GUESSES = [
  { value: '1453', exactCount: 2, misplacedCount: 0 },
  { value: '1211', exactCount: 1, misplacedCount: 2 },
];

export function GameRulesSheet({ onClose }: Readonly<{ onClose: () => void }>) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('bonus.game.rules.title')} onClose={onClose}>
      {RULES.map(({ key, icon, color }) => (
        <XStack key={key} gap="$md">
          <Icon name={icon} color={color} />
          <Text flex={1}>{t(`bonus.game.rules.${key}`)}</Text>
        </XStack>
      ))}
      <GuessHistory
        title={t('bonus.game.rules.example', { secretCode: EXAMPLE_SECRET_CODE })}
        guesses={EXAMPLE_GUESSES}
      />
    </Sheet>
  );
}
