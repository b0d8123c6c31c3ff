import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Icon, IconCircle, type IconName } from '@/components/ui/Icon';
import { OptionCard } from '@/components/ui/OptionCard';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { useWallet } from '@/hooks/useWallet';
import { getEntryState, isTicket, type Entry } from '@/utils/entries';
import { formatCents } from '@/utils/money';

import {
  appearanceByState,
  formatEntryName,
  formatTicketPosition,
  type StatusTone,
} from './entryAppearance';

interface SelectionProps {
  isSelected: boolean;
  onSelect: () => void;
}

interface EntryOptionProps extends SelectionProps {
  entry: Entry;
  /** Every entry on the screen, by which `entry` is told apart from the others. */
  entries: readonly Entry[];
}

export function EntryOption({ entry, entries, ...selection }: Readonly<EntryOptionProps>) {
  const { t } = useTranslation();
  const state = getEntryState(entry, useServerTime());
  const title = isTicket(entry)
    ? [t('tickets.ticket'), formatTicketPosition(t, entry, entries)].filter(Boolean).join(' ')
    : formatEntryName(t, entry, entries);
  const hasSeveralEvents = entries.some(({ event }) => event.id !== entry.event.id);
  const detail = isTicket(entry)
    ? entry.ticketTypeName
    : t('common.guests', { count: entry.partySize });
  return (
    <CodeOption
      {...selection}
      icon={isTicket(entry) ? 'confirmation-number' : 'weekend'}
      title={title}
      subtitle={hasSeveralEvents ? `${entry.event.title} · ${detail}` : detail}
      status={
        state === 'active'
          ? undefined
          : { label: t(`tickets.states.${state}.title`), tone: appearanceByState[state].tone }
      }
    />
  );
}

export function PayCodeOption(selection: Readonly<SelectionProps>) {
  const { t } = useTranslation();
  const wallet = useWallet().data;
  return (
    <CodeOption
      {...selection}
      icon="account-balance-wallet"
      title={t('tickets.checkIn.payCode')}
      subtitle={
        wallet
          ? t('tickets.checkIn.balance', { amount: formatCents(wallet.balanceCents) })
          : t('tickets.checkIn.payCodeHint')
      }
    />
  );
}

interface CodeOptionProps extends SelectionProps {
  icon: IconName;
  title: string;
  subtitle: string;
  status?: { label: string; tone: StatusTone };
}

function CodeOption({
  icon,
  title,
  subtitle,
  status,
  isSelected,
  onSelect,
}: Readonly<CodeOptionProps>) {
  const { t } = useTranslation();
  return (
    <OptionCard
      label={[title, subtitle, status?.label].filter(Boolean).join(', ')}
      isChecked={isSelected}
      minHeight={72}
      onPress={onSelect}
    >
      <IconCircle
        name={icon}
        fill={isSelected ? 'primary' : 'raised'}
        color={isSelected ? 'onPrimary' : 'text'}
      />
      <YStack flex={1}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={3}>
          {subtitle}
        </Text>
        {status && (
          <Text variant="captionStrong" color={status.tone}>
            {status.label}
          </Text>
        )}
      </YStack>
      {isSelected ? (
        <Badge label={t('tickets.checkIn.showing')} tone="accent" />
      ) : (
        <Icon name="qr-code-2" color="muted" />
      )}
    </OptionCard>
  );
}
