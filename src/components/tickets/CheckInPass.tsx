import { useTranslation } from 'react-i18next';

import { CodeCard } from '@/components/wallet/CodeCard';
import { PayCodePanel } from '@/components/wallet/PayCodePanel';
import { useBrightScreen } from '@/hooks/useBrightScreen';
import { useDoorsLabel } from '@/hooks/useEventDay';
import { useFullScreenCodeSize } from '@/hooks/useFullScreenCodeSize';
import type { Entry } from '@/utils/entries';

import { PASS_CODE_MAXIMUM_SIZE } from './CodeArea';
import { EntryCodePanel } from './EntryCodePanel';

/** The Check-in screen's white ticket with the code of `entry`. */
export function CheckInEntryPass({ entry }: Readonly<{ entry: Entry }>) {
  const { event } = entry;
  const doorsLabel = useDoorsLabel(event);
  return (
    <CodeCard
      icon="confirmation-number"
      flyer={event.flyer}
      overline={doorsLabel}
      title={event.title}
    >
      <EntryCodePanel entry={entry} />
    </CodeCard>
  );
}

/** The Check-in screen's white ticket with the pay code. */
export function CheckInPayPass() {
  const { t } = useTranslation();
  const size = useFullScreenCodeSize(PASS_CODE_MAXIMUM_SIZE);
  useBrightScreen();
  return (
    <CodeCard
      icon="account-balance-wallet"
      overline={t('tickets.checkIn.payCodeHint')}
      title={t('tickets.checkIn.payCode')}
    >
      <PayCodePanel size={size} />
    </CodeCard>
  );
}
