import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView } from 'react-native';

import type { CodeRound } from '@/api/schema';
import { useScrollProps } from '@/components/screen/useScrollProps';
import { CoinIcon } from '@/components/ui/Brand';
import { Card } from '@/components/ui/Card';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCoins } from '@/utils/walletTransaction';

import { describeGuess } from './gameTexts';
import { GuessEntry } from './GuessEntry';
import { GuessHistory } from './GuessHistory';

/** An open round. When it outgrows the screen, it scrolls to its end so that the keypad stays in view. */
export function GameBoard({ round }: Readonly<{ round: CodeRound }>) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const { guesses, prizeCoins } = round;
  const latestGuess = guesses.at(-1);
  const announcement = latestGuess && describeGuess(t, latestGuess);
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
  return (
    <ScrollView
      {...useScrollProps(undefined)}
      ref={scrollRef}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      <YStack flexGrow={1} gap="$md">
        <XStack alignItems="center" gap="$sm">
          <CoinIcon />
          <Text variant="bodyStrong" color="coin" flex={1}>
            {t('bonus.game.prize', { coins: formatCoins(t, prizeCoins) })}
          </Text>
        </XStack>
        <YStack flexGrow={1}>
          {latestGuess ? (
            <GuessHistory title={t('bonus.game.guesses')} guesses={guesses} />
          ) : (
            <Card gap="$xs">
              <Text variant="heading">{t('bonus.game.generalDetails')}</Text>
              <Text color="muted">{t('bonus.game.firstGuessHint')}</Text>
            </Card>
          )}
        </YStack>
        {/* The key clears the entry once its guess is in the history, also after a lost response. */}
        <GuessEntry key={guesses.length} round={round} />
      </YStack>
    </ScrollView>
  );
}
