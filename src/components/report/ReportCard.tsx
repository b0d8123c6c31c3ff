import type { ReactNode } from 'react';

import { Card, Divider } from '@/components/ui/Card';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface ReportCardProps {
  title: string;
  note?: string | false;
  children: ReactNode;
}

export function ReportCard({ title, note, children }: Readonly<ReportCardProps>) {
  return (
    <Card gap="$md">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

interface AmountRowProps {
  label: string;
  amount: string;
  caption?: string;
  /** Sets the label in the colour and weight of a name. */
  isStrong?: boolean;
}

export function AmountRow({ label, amount, caption, isStrong }: Readonly<AmountRowProps>) {
  return (
    <YStack accessible>
      <XStack gap="$md">
        <Text
          variant={isStrong ? 'bodyStrong' : 'body'}
          color={isStrong ? 'text' : 'muted'}
          numberOfLines={3}
          flex={1}
        >
          {label}
        </Text>
        <Text variant={isStrong ? 'amount' : 'bodyStrong'} isTabular>
          {amount}
        </Text>
      </XStack>
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
    </YStack>
  );
}

export function TotalRow({ label, amount }: Readonly<{ label: string; amount: string }>) {
  return (
    <>
      <Divider />
      <AmountRow label={label} amount={amount} isStrong />
    </>
  );
}
