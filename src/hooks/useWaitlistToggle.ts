import { useTranslation } from 'react-i18next';

import { translateError } from '@/i18n/translateError';
import { showToast } from '@/stores/toast';

import { useSetWaitlistEntry, useWaitlist } from './useWaitlist';

/** Describes the control that joins or leaves the waiting list of a sold-out ticket type. */
export function useWaitlistToggle(ticketTypeId: string) {
  const { t } = useTranslation();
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

  return {
    label: t(hasJoined ? 'checkout.waitlist.leave' : 'checkout.waitlist.join'),
    icon: hasJoined ? 'notifications-off' : 'notifications',
    isLoading: waitlist.isLoading || setEntry.isPending,
    onPress: toggleEntry,
  } as const;
}
