import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountDeletion } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DetailRow, ListGroup } from '@/components/ui/ListRow';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { YStack } from '@/components/ui/Stack';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useDeleteAccount } from '@/hooks/useAccountDeletion';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatCents, formatCount } from '@/utils/money';

/** Shows what a deletion forfeits, and deletes once the user has agreed to that exact balance. */
export function DeletionConsent({ deletion }: Readonly<{ deletion: AccountDeletion }>) {
  const { balanceCents, coinBalance } = deletion;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deleteAccount = useDeleteAccount();
  const [forfeitCents, setForfeitCents] = useState(0);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasBalance = balanceCents > 0;
  const hasConsent = !hasBalance || forfeitCents === balanceCents;
  const confirmedCents = hasBalance ? forfeitCents : 0;

  return (
    <>
      <Section title={t('more.deletion.heading')}>
        <Text color="muted">{t('more.deletion.explanation')}</Text>
      </Section>
      {(hasBalance || coinBalance > 0) && (
        <Section title={t('more.deletion.lossTitle')}>
          <ListGroup>
            <DetailRow label={t('more.deletion.balance')} value={formatCents(balanceCents)} />
            <DetailRow label={t('more.deletion.coins')} value={formatCount(coinBalance)} />
          </ListGroup>
          {hasBalance && <Notice text={t('more.deletion.payoutHint')} />}
        </Section>
      )}
      <YStack gap="$md" marginTop="auto" paddingTop="$lg">
        {hasBalance && (
          <Switch
            label={t('more.deletion.forfeit', { amount: formatCents(balanceCents) })}
            isOn={hasConsent}
            onChange={(isOn) => setForfeitCents(isOn ? balanceCents : 0)}
          />
        )}
        <ErrorNotice error={deleteAccount.error} />
        <OfflineNotice />
        <Button
          label={t('more.deletion.title')}
          variant="destructive"
          isDisabled={!isOnline || !hasConsent}
          onPress={() => setIsConfirming(true)}
        />
      </YStack>
      {isConfirming && (
        <ConfirmDialog
          title={t('more.deletion.confirmTitle')}
          message={
            confirmedCents > 0
              ? t('more.deletion.confirmForfeitMessage', { amount: formatCents(confirmedCents) })
              : t('more.deletion.confirmMessage')
          }
          confirmLabel={t('more.deletion.confirm')}
          cancelLabel={t('more.deletion.keep')}
          isDestructive
          isLoading={deleteAccount.isPending}
          onConfirm={() =>
            deleteAccount.mutate(confirmedCents, { onError: () => setIsConfirming(false) })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
