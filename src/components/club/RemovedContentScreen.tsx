import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/ui/EmptyState';

/** Replaces a screen whose subject the server no longer has, even when a copy is cached. */
export function RemovedContentScreen({ title }: Readonly<{ title: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen>
      <EmptyState
        icon="search-off"
        title={title}
        action={{
          label: t('events.browse'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true }),
        }}
      />
    </StackScreen>
  );
}
