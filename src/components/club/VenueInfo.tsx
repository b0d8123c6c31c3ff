import { useTranslation } from 'react-i18next';

import type { Venue } from '@/api/schema';
import { BrandGradient } from '@/components/ui/Brand';
import { Card } from '@/components/ui/Card';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Theme, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useContactActions } from '@/hooks/useContactActions';

export function VenueInfo({ venue }: Readonly<{ venue: Venue }>) {
  const { t } = useTranslation();
  const { callPhone, composeMail, openMaps } = useContactActions();
  const { name, address, hours, phone, email } = venue;
  const houseRules = venue.houseRules.split('\n').filter((line) => line.trim() !== '');
  return (
    <>
      <Theme name="dark">
        <Card>
          <BrandGradient />
          <YStack gap="$lg">
            <Text role="heading" variant="screenTitle">
              {name}
            </Text>
            {hours ? (
              <YStack accessible gap="$xs">
                <Text variant="overline">{t('club.info.hours')}</Text>
                <Text variant="bodyStrong">{hours}</Text>
              </YStack>
            ) : null}
          </YStack>
        </Card>
      </Theme>
      <Section title={t('club.info.contact')}>
        <ListGroup>
          <ListRow
            icon="place"
            title={address}
            subtitle={t('club.info.openMaps')}
            onPress={() => openMaps(address)}
          />
          {phone ? (
            <ListRow
              icon="call"
              title={phone}
              subtitle={t('club.info.call')}
              onPress={() => callPhone(phone)}
            />
          ) : null}
          {email ? (
            <ListRow
              icon="mail"
              title={email}
              subtitle={t('club.info.mail')}
              onPress={() => composeMail(email)}
            />
          ) : null}
        </ListGroup>
      </Section>
      {houseRules.length > 0 && (
        <Section title={t('club.info.houseRules')}>
          <ListGroup>
            {houseRules.map((rule, index) => (
              <YStack key={index} paddingVertical="$md">
                <Text>{rule}</Text>
              </YStack>
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
