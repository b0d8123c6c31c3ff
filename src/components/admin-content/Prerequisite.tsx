import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback, type LoadableQuery } from '@/components/ui/QueryState';

const prerequisites = {
  venue: { icon: 'place', route: 'VenueEditor' },
  dj: { icon: 'headphones', route: 'DjEditor' },
} as const;

interface PrerequisiteProps<Item> {
  title: string;
  entityName: keyof typeof prerequisites;
  query: LoadableQuery<Item[]>;
  children: (items: Item[]) => ReactNode;
}

/** Renders an editor once the list that it selects from has an entry, and until then leads to creating one. */
export function Prerequisite<Item>({
  title,
  entityName,
  query,
  children,
}: Readonly<PrerequisiteProps<Item>>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query.data?.length) return children(query.data);
  const { icon, route } = prerequisites[entityName];
  return (
    <StackScreen title={title}>
      <ScreenScroll>
        {query.data ? (
          <EmptyState
            icon={icon}
            title={t(`adminContent.prerequisites.${entityName}.title`)}
            message={t(`adminContent.prerequisites.${entityName}.message`)}
            action={{
              label: t(`adminContent.${entityName}.add`),
              onPress: () => navigation.navigate(route),
            }}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScreenScroll>
    </StackScreen>
  );
}
