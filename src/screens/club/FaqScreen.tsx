import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FaqSections } from '@/components/club/FaqSections';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useFaq } from '@/hooks/useFaq';
import type { ScreenProps } from '@/navigation/types';
import { listCategories, searchFaqEntries } from '@/utils/faq';

const ALL_CATEGORIES = '';
/** A search with up to this many results shows their answers at once. */
const MAXIMUM_EXPANDED_RESULT_COUNT = 3;

export function FaqScreen({ navigation }: Readonly<ScreenProps<'Faq'>>) {
  const { t } = useTranslation();
  const query = useFaq();
  const [search, setSearch] = useState('');
  const [selectedCategory, setSelectedCategory] = useState(ALL_CATEGORIES);
  const isSearching = search.trim() !== '';
  const categories = listCategories(query.data ?? []);
  // A search covers every category, and a refetch can remove the selected one.
  const category =
    !isSearching && categories.includes(selectedCategory) ? selectedCategory : ALL_CATEGORIES;
  const entries = searchFaqEntries(query.data ?? [], search).filter(
    (entry) => category === ALL_CATEGORIES || entry.category === category,
  );
  const openClubInfo = () => navigation.navigate('ClubInfo');

  return (
    <StackScreen title={t('club.faq.title')} savedAtMs={query.dataUpdatedAt}>
      <ScreenScroll onRefresh={query.refetch}>
        <SearchField label={t('club.faq.search')} value={search} onChange={setSearch} />
        {!isSearching && categories.length > 1 && (
          <ChipRow
            options={[
              { value: ALL_CATEGORIES, label: t('club.faq.allCategories') },
              ...categories.map((value) => ({ value, label: value })),
            ]}
            value={category}
            onChange={setSelectedCategory}
          />
        )}
        <QueryState query={query} skeleton={<SkeletonList count={3} height={162} />}>
          {() =>
            entries.length === 0 ? (
              <EmptyState
                icon={isSearching ? 'search-off' : 'help-outline'}
                title={t(isSearching ? 'club.faq.noMatchTitle' : 'club.faq.emptyTitle')}
                message={isSearching ? t('club.faq.noMatchMessage') : undefined}
                action={{ label: t('club.faq.contact'), onPress: openClubInfo }}
              />
            ) : (
              <>
                <FaqSections
                  key={search}
                  entries={entries}
                  isExpandedByDefault={
                    isSearching && entries.length <= MAXIMUM_EXPANDED_RESULT_COUNT
                  }
                />
                <Section title={t('club.faq.contactPrompt')}>
                  <ListGroup>
                    <ListRow icon="forum" title={t('club.faq.contact')} onPress={openClubInfo} />
                  </ListGroup>
                </Section>
              </>
            )
          }
        </QueryState>
      </ScreenScroll>
    </StackScreen>
  );
}
