import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { BrandMark, Wordmark } from '@/components/ui/Brand';
import { XStack } from '@/components/ui/Stack';

const LARGE_WORDMARK_MINIMUM_WIDTH = 370;
const WORDMARK_MINIMUM_WIDTH = 340;

/** The largest form of the brand that fits beside the coin pill and the inbox button. */
export function FeedTitle() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  if (scaledWidth >= LARGE_WORDMARK_MINIMUM_WIDTH) return <Wordmark />;
  if (scaledWidth >= WORDMARK_MINIMUM_WIDTH) return <Wordmark variant="screenTitle" />;
  return (
    <XStack accessible role="heading" aria-label={t('common.wordmark')}>
      <BrandMark size={36} />
    </XStack>
  );
}
