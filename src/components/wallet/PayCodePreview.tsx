import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { QrCountdown } from '@/components/ui/QrCode';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PayCodeState } from '@/hooks/usePayCode';
import { useVenues } from '@/hooks/useVenues';

import { PayCodeImage } from './PayCodeImage';

const MAXIMUM_CODE_SIZE = 144;
const MAXIMUM_CODE_WIDTH_FRACTION = 0.37;
const MINIMUM_TEXT_WIDTH = 110;
const LAYOUT = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  gap: '$lg',
  padding: '$lg',
} as const;

/** The wallet card's pay code. It is scannable, and a tap opens it full screen. */
export function PayCodePreview({ state }: Readonly<{ state: PayCodeState }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const venueNames = useVenues()
    .data?.map(({ name }) => name)
    .join(t('wallet.payCode.venueSeparator'));
  const { payCode } = state;
  const codeSize = Math.min(MAXIMUM_CODE_SIZE, Math.floor(width * MAXIMUM_CODE_WIDTH_FRACTION));
  const content = (
    <>
      {/* The padding keeps the rounded corners out of the code's white margin. */}
      <YStack
        padding="$xs"
        borderRadius="$thumbnail"
        backgroundColor={payCode ? '$qrBackground' : '$raised'}
      >
        <PayCodeImage state={state} size={codeSize} />
      </YStack>
      <YStack flex={1} minWidth={MINIMUM_TEXT_WIDTH * fontScale} gap="$xs">
        <XStack alignItems="center" gap="$xs">
          <Text variant="heading" flex={1}>
            {t('wallet.payCode.title')}
          </Text>
          {payCode && <Icon name="open-in-full" size={16} color="muted" />}
        </XStack>
        <Text variant="caption" color="muted" numberOfLines={4}>
          {venueNames
            ? t('wallet.payCode.hintWithVenues', { venueNames })
            : t('wallet.payCode.hint')}
        </Text>
        <YStack minHeight={18} marginTop="$sm">
          {payCode && <QrCountdown rotatesAtMs={Date.parse(payCode.rotatesAt)} />}
        </YStack>
      </YStack>
    </>
  );
  // Without a code, the placeholder may hold a retry button, and touchables must not nest.
  if (!payCode) return <XStack {...LAYOUT}>{content}</XStack>;
  return (
    <Touchable
      role="button"
      {...LAYOUT}
      label={t('wallet.payCode.enlarge')}
      onPress={() => navigation.navigate('PayCode')}
    >
      {content}
    </Touchable>
  );
}
