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

const COMPACT_LAYOUT = {
  flexGrow: 1,
  flexBasis: '40%',
  gap: '$sm',
  minHeight: 56,
  paddingHorizontal: 10,
  paddingVertical: '$xs',
} as const;

interface SelectionProps {
  isSelected: boolean;
  /** Takes half of a row, so that more codes fit below the pass. */
  isCompact: boolean;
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

  function getStatus(): CodeOptionProps['status'] {
    if (state !== 'active')
      return { label: t(`tickets.states.${state}.title`), tone: appearanceByState[state].tone };
    if (isTicket(entry) || selection.isCompact) return undefined;
    return { label: t('tickets.checkIn.confirmed'), tone: 'success' };
  }

  return (
    <CodeOption
      {...selection}
      icon={isTicket(entry) ? 'confirmation-number' : 'weekend'}
      title={title}
      subtitle={hasSeveralEvents ? `${entry.event.title} · ${detail}` : detail}
      status={getStatus()}
    />
  );
}

export function PayCodeOption(selection: Readonly<SelectionProps>) {
  const { t } = useTranslation();
  const wallet = useWallet().data;

  function formatSubtitle(): string {
    if (!wallet) return t('tickets.checkIn.payCodeHint');
    const amount = formatCents(wallet.balanceCents);
    // Half of a row would cut the amount off after a label.
    return selection.isCompact ? amount : t('tickets.checkIn.balance', { amount });
  }

  return (
    <CodeOption
      {...selection}
      icon="account-balance-wallet"
      title={t('tickets.checkIn.payCode')}
      subtitle={formatSubtitle()}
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
  isCompact,
  onSelect,
}: Readonly<CodeOptionProps>) {
  const { t } = useTranslation();
  const cardProps = {
    label: [title, subtitle, status?.label].filter(Boolean).join(', '),
    isChecked: isSelected,
    onPress: onSelect,
  };
  if (isCompact) {
    return (
      <OptionCard {...cardProps} {...COMPACT_LAYOUT}>
        <Icon
          name={isSelected ? 'qr-code-2' : icon}
          size={20}
          color={isSelected ? 'accent' : 'muted'}
        />
        <YStack flex={1}>
          <Text variant="captionStrong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color={status?.tone ?? 'muted'} numberOfLines={1}>
            {status?.label ?? subtitle}
          </Text>
        </YStack>
      </OptionCard>
    );
  }
  return (
    <OptionCard {...cardProps} width="100%" minHeight={72}>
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
          {status ? `${subtitle} · ` : subtitle}
          {status && (
            <Text variant="caption" color={status.tone}>
              {status.label}
            </Text>
          )}
        </Text>
      </YStack>
      {isSelected ? (
        <Badge label={t('tickets.checkIn.showing')} tone="accent" />
      ) : (
        <Icon name="qr-code-2" color="muted" />
      )}
    </OptionCard>
  );
}
