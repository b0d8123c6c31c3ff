import { useTranslation } from 'react-i18next';

import { DJ_CARD_HEIGHT, DjCard } from '@/components/djs/DjCard';
import { ScreenList } from '@/components/screen/ScreenList';
import { StackScreen } from '@/components/screen/StackScreen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useDjs } from '@/hooks/useDjs';
import type { ScreenProps } from '@/navigation/types';

export function DjListScreen({ navigation }: Readonly<ScreenProps<'DjList'>>) {
  const { t } = useTranslation();
  const query = useDjs();
  return (
    <StackScreen title={t('club.djs.title')} savedAtMs={query.dataUpdatedAt}>
      <ScreenList
        query={query}
        items={query.data}
        skeleton={<SkeletonList height={DJ_CARD_HEIGHT} />}
        empty={{
          icon: 'headphones',
          title: t('club.djs.emptyTitle'),
          message: t('club.djs.emptyMessage'),
          action: { label: t('club.refresh'), isLoading: query.isFetching, onPress: query.refetch },
        }}
        renderItem={(dj) => (
          <DjCard dj={dj} onPress={() => navigation.navigate('DjProfile', { djId: dj.id })} />
        )}
      />
    </StackScreen>
  );
}
