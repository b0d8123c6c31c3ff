import { styled } from '@tamagui/core';

import { YStack } from './Stack';

export const Card = styled(YStack, {
  backgroundColor: '$surface',
  borderRadius: '$card',
  padding: '$lg',
  overflow: 'hidden',
});

export const Divider = styled(YStack, { height: 1, backgroundColor: '$divider' });
