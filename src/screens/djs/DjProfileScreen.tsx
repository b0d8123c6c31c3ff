import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { HeroScreen } from '@/components/club/HeroScreen';
import { HeroSkeleton } from '@/components/club/HeroSkeleton';
import { RemovedContentScreen } from '@/components/club/RemovedContentScreen';
import { DjBiography } from '@/components/djs/DjBiography';
import { UpcomingSets } from '@/components/djs/UpcomingSets';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { QueryFallback, QueryState } from '@/components/ui/QueryState';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useDjProfile, useDjs } from '@/hooks/useDjs';
import type { ScreenProps } from '@/navigation/types';

const HERO_ASPECT_RATIO = 1.05;

export function DjProfileScreen({ route }: Readonly<ScreenProps<'DjProfile'>>) {
  const { t } = useTranslation();
  const { djId } = route.params;
  const query = useDjProfile(djId);
  const listedDj = useDjs().data?.find(({ id }) => id === djId);
  const dj = query.data?.dj ?? listedDj;

  if (hasErrorCode(query.error, 'NOT_FOUND'))
    return <RemovedContentScreen title={t('club.djs.missingTitle')} />;
  if (!dj) {
    return (
      <StackScreen>
        <ScreenScroll>
          <QueryFallback query={query} skeleton={<HeroSkeleton />} />
        </ScreenScroll>
      </StackScreen>
    );
  }
  return (
    <HeroScreen
      title={dj.name}
      image={dj.photo}
      aspectRatio={HERO_ASPECT_RATIO}
      onRefresh={query.refetch}
      savedAtMs={query.dataUpdatedAt}
    >
      <DjBiography dj={dj} />
      <Section title={t('club.djs.upcomingSets')}>
        <QueryState query={query} skeleton={<SkeletonList count={2} />}>
          {({ upcomingSets }) => <UpcomingSets sets={upcomingSets} />}
        </QueryState>
      </Section>
    </HeroScreen>
  );
}
