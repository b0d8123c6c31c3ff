import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CoinIcon } from '@/components/ui/Brand';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWallet } from '@/hooks/useWallet';
import { formatCount } from '@/utils/money';
import { formatCoins } from '@/utils/walletTransaction';

/** Opens Bonus. It shows no number while the coin balance is unknown. */
export function CoinPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: wallet } = useWallet();
  return (
    <Touchable
      role="button"
      label={
        wallet ? t('bonus.open', { coins: formatCoins(t, wallet.coinBalance) }) : t('bonus.title')
      }
      onPress={() => navigation.navigate('Bonus')}
      hitSlop={2}
      flexDirection="row"
      alignItems="center"
      gap={6}
      minHeight={40}
      paddingHorizontal={10}
      borderRadius="$full"
      backgroundColor="$surface"
    >
      <CoinIcon />
      {wallet && (
        <Text variant="bodyStrong" color="coin" maxFontSizeMultiplier={1.3}>
          {formatCount(wallet.coinBalance)}
        </Text>
      )}
    </Touchable>
  );
}
