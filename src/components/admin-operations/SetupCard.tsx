import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BrandGradient } from '@/components/ui/Brand';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Theme, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const routeByStep = { venue: 'AdminVenues', event: 'AdminEvents' } as const;

/** Tells a club without a venue, or without an upcoming event, what to do next. */
export function SetupCard({ step }: Readonly<{ step: keyof typeof routeByStep }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Theme name="dark">
      <YStack borderRadius="$card" overflow="hidden">
        <BrandGradient />
        <Card gap="$sm" backgroundColor="transparent" position="relative">
          <Text variant="overline">{t(`adminOperations.setup.${step}.overline`)}</Text>
          <Text role="heading" variant="screenTitle">
            {t(`adminOperations.setup.${step}.title`)}
          </Text>
          <Text>{t(`adminOperations.setup.${step}.message`)}</Text>
          <YStack marginTop="$sm">
            <Button
              label={t(`adminOperations.setup.${step}.action`)}
              variant="contrast"
              onPress={() => navigation.navigate(routeByStep[step])}
            />
          </YStack>
        </Card>
      </YStack>
    </Theme>
  );
}
