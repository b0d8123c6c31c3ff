export { Theme } from '@tamagui/core';
export { XStack, YStack, type YStackProps as StackProps } from '@tamagui/stacks';
