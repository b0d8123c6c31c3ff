import { useTranslation } from 'react-i18next';

import type { AuditAction, AuditEntry, AuditUser } from '@/api/schema';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDayAndTime, getPhoneTimeZone } from '@/utils/time';

const iconByAction: Record<AuditAction, IconName> = {
  roleChanged: 'badge',
  birthDateCorrected: 'cake',
  transactionReversed: 'undo',
  walletPaidOut: 'payments',
  walletShortfall: 'lock',
  walletUnblocked: 'lock-open',
  orderRefunded: 'receipt-long',
  eventCancelled: 'event-busy',
  complimentaryIssued: 'confirmation-number',
  manualCheckIn: 'how-to-reg',
  checkInUndone: 'logout',
};

export function AuditEntryRow({ entry }: Readonly<{ entry: AuditEntry }>) {
  const { t } = useTranslation();
  const getName = (user: AuditUser) =>
    user.isDeleted ? t('adminOperations.deletedAccount') : user.name;
  return (
    <XStack accessible gap="$md" paddingVertical="$md">
      <IconCircle name={iconByAction[entry.action]} color="accent" />
      <YStack flex={1} gap={2}>
        <Text variant="bodyStrong">{t(`adminOperations.audit.actions.${entry.action}`)}</Text>
        <Text variant="caption">
          {[entry.subject && getName(entry.subject), entry.detail].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="caption" color="muted">
          {t('adminOperations.audit.byline', {
            time: formatDayAndTime(entry.createdAt, getPhoneTimeZone()),
            actor: entry.actor ? getName(entry.actor) : t('adminOperations.audit.system'),
          })}
        </Text>
      </YStack>
    </XStack>
  );
}
