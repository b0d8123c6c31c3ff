import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { useScrollProps } from '@/components/screen/useScrollProps';
import { IconCircle } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { getEntryState, type Entry } from '@/utils/entries';

import { CheckInEntryPass, CheckInPayPass } from './CheckInPass';
import { EntryOption, PayCodeOption } from './CodeOption';

const PAY_CODE_ID = 'pay-code';
/** The dp that the header, the pass and the safe areas take, and that each full-width option adds. */
const PASS_HEIGHT = 590;
const OPTION_HEIGHT = 80;
/** Above this font scale, half a row cannot hold an option's title. */
const COMPACT_MAXIMUM_FONT_SCALE = 1.3;

interface CheckInCodesProps {
  entries: readonly Entry[];
  onRefresh: () => Promise<unknown>;
}

/** Shows one code at a time, because a scanner reads whichever it sees first. */
export function CheckInCodes({ entries, onRefresh }: Readonly<CheckInCodesProps>) {
  const { t } = useTranslation();
  const nowMs = useServerTime();
  const { height, fontScale } = useWindowDimensions();
  const isCompact =
    PASS_HEIGHT + (entries.length + 1) * OPTION_HEIGHT > height &&
    fontScale <= COMPACT_MAXIMUM_FONT_SCALE;
  const scrollViewRef = useRef<ScrollView>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedEntry = entries.find(({ id }) => id === selectedId);

  // The default is stored as the selection, so that a scan does not put the next ticket before the scanner.
  if (!selectedEntry && selectedId !== PAY_CODE_ID) {
    const defaultEntry = entries.find((entry) => getEntryState(entry, nowMs) === 'active');
    if (defaultEntry) setSelectedId(defaultEntry.id);
  }

  function selectCode(id: string) {
    setSelectedId(id);
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  return (
    <ScrollView ref={scrollViewRef} {...useScrollProps(onRefresh)}>
      <YStack gap="$md">
        {entries.length === 0 && <NoEntriesRow />}
        {selectedEntry ? <CheckInEntryPass entry={selectedEntry} /> : <CheckInPayPass />}
        {entries.length > 0 && height >= PASS_HEIGHT + OPTION_HEIGHT && (
          <Text variant="caption" color="muted">
            {t('tickets.checkIn.switchHint')}
          </Text>
        )}
        <XStack role="radiogroup" flexWrap="wrap" gap="$sm">
          {entries.map((entry) => (
            <EntryOption
              key={entry.id}
              entry={entry}
              entries={entries}
              isCompact={isCompact}
              isSelected={entry === selectedEntry}
              onSelect={() => selectCode(entry.id)}
            />
          ))}
          <PayCodeOption
            isCompact={isCompact}
            isSelected={!selectedEntry}
            onSelect={() => selectCode(PAY_CODE_ID)}
          />
        </XStack>
      </YStack>
    </ScrollView>
  );
}

function NoEntriesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        leading={<IconCircle name="confirmation-number" color="accent" fill="accentTonal" />}
        title={t('tickets.checkIn.emptyTitle')}
        subtitle={t('tickets.findEvent')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true })}
      />
    </ListGroup>
  );
}
