import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/screen/TabScreen';
import { ActiveTicketList } from '@/components/tickets/ActiveTicketList';
import { PastTicketList } from '@/components/tickets/PastTicketList';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { YStack } from '@/components/ui/Stack';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useTickets } from '@/hooks/useTickets';

const SEGMENTS = ['active', 'past'] as const;

export function TicketsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dataUpdatedAt } = useTickets(useIsScreenActive());
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('active');
  return (
    <TabScreen
      title={t('common.tabs.Tickets')}
      savedAtMs={dataUpdatedAt}
      headerAction={
        <Button
          label={t('tickets.checkIn.open')}
          icon="qr-code-2"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('CheckIn')}
        />
      }
    >
      <YStack paddingHorizontal="$lg" paddingTop="$xs" paddingBottom="$sm">
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`tickets.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </YStack>
      {segment === 'active' ? <ActiveTicketList /> : <PastTicketList />}
    </TabScreen>
  );
}
