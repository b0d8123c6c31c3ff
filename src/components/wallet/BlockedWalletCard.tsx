import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Wallet } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { XStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatCents } from '@/utils/money';

/** Explains a shortfall, and renders nothing without one. */
export function BlockedWalletCard({ wallet }: Readonly<{ wallet: Wallet | undefined }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!wallet?.shortfallCents) return null;
  return (
    <Card gap="$sm" alignItems="flex-start" backgroundColor="$warningTonal">
      <XStack alignItems="center" alignSelf="stretch" gap="$sm">
        <Icon name="lock" size={20} color="warning" />
        <Text role="heading" variant="heading" flex={1}>
          {t('wallet.blocked.title')}
        </Text>
      </XStack>
      <Text variant="caption">
        {t('wallet.blocked.message', { amount: formatCents(wallet.shortfallCents) })}
      </Text>
      <Button
        label={t('wallet.blocked.contact')}
        variant="onFill"
        size="small"
        onPress={() => navigation.navigate('ClubInfo')}
      />
    </Card>
  );
}
