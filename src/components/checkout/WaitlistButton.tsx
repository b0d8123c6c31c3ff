import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSetWaitlistEntry, useWaitlist } from '@/hooks/useWaitlist';
import { translateError } from '@/i18n/translateError';
import { showToast } from '@/stores/toast';

/** Joins or leaves the waiting list of a sold-out ticket type. */
export function WaitlistButton({ ticketTypeId }: Readonly<{ ticketTypeId: string }>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const waitlist = useWaitlist();
  const setEntry = useSetWaitlistEntry(ticketTypeId);
  const hasJoined = waitlist.data?.some((entry) => entry.ticketTypeId === ticketTypeId) ?? false;

  function toggleEntry() {
    setEntry.mutate(!hasJoined, {
      onSuccess: () =>
        showToast(t(hasJoined ? 'checkout.waitlist.left' : 'checkout.waitlist.joined')),
      onError: (error) => showToast(translateError(t, error), 'error'),
    });
  }

  return (
    <Button
      label={t(hasJoined ? 'checkout.waitlist.leave' : 'checkout.waitlist.join')}
      icon={hasJoined ? 'notifications-off' : 'notifications'}
      variant="secondary"
      size="small"
      isDisabled={!isOnline}
      isLoading={waitlist.isLoading || setEntry.isPending}
      onPress={toggleEntry}
    />
  );
}
