import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Slot } from '@/api/schema';
import { DjPhoto } from '@/components/djs/DjPhoto';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme/metrics';

export function Lineup({ eventId, slots }: Readonly<{ eventId: string; slots: readonly Slot[] }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const djs = Array.from(new Map(slots.map(({ dj }) => [dj.id, dj])).values());
  return (
    <Section
      title={t('events.detail.lineup')}
      action={
        <Touchable
          role="button"
          label={t('club.program.title')}
          onPress={() => navigation.navigate('DjProgram', { eventId })}
          hitSlop={spacing.md}
          flexDirection="row"
          alignItems="center"
          minHeight={22}
        >
          <Text variant="captionStrong" color="accent">
            {t('club.program.title')}
          </Text>
          <Icon name="chevron-right" size={18} color="accent" />
        </Touchable>
      }
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.content}
      >
        {djs.map((dj) => (
          <Touchable
            role="button"
            key={dj.id}
            label={dj.name}
            onPress={() => navigation.navigate('DjProfile', { djId: dj.id })}
            flexDirection="row"
            alignItems="center"
            gap="$sm"
            maxWidth={260}
            padding="$xs"
            paddingRight={14}
            borderRadius="$full"
            backgroundColor="$surface"
          >
            <DjPhoto dj={dj} size={40} />
            <Text variant="captionStrong" numberOfLines={1} flexShrink={1}>
              {dj.name}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
