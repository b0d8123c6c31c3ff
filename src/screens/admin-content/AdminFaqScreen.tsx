import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntityList } from '@/components/admin-content/EntityList';
import { MoveButtons } from '@/components/admin-content/MoveButtons';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useReorderFaq } from '@/hooks/useAdminContent';
import { useFaq } from '@/hooks/useFaq';
import { useIsOnline } from '@/hooks/useIsOnline';
import { translateError } from '@/i18n/translateError';
import type { ScreenProps } from '@/navigation/types';
import { showToast } from '@/stores/toast';
import { groupByCategory, moveCategory, moveEntry, type FaqGroup } from '@/utils/faqOrder';

export function AdminFaqScreen({ navigation }: Readonly<ScreenProps<'AdminFaq'>>) {
  const { t } = useTranslation();
  const faq = useFaq();
  const reorder = useReorderFaq();
  const isOnline = useIsOnline();
  const [isReordering, setIsReordering] = useState(false);
  const groups = groupByCategory(faq.data ?? []);
  const categories = groups.map(({ id }) => id);
  const isMoveDisabled = reorder.isPending || !isOnline;

  const saveOrder = (entryIds: string[]) =>
    reorder.mutate(entryIds, { onError: (error) => showToast(translateError(t, error), 'error') });

  const renderGroup = ({ id: category, entries }: FaqGroup, groupIndex: number) => (
    <Section
      title={category}
      action={
        isReordering && (
          <MoveButtons
            name={category}
            index={groupIndex}
            itemCount={groups.length}
            isDisabled={isMoveDisabled}
            onMove={(offset) => saveOrder(moveCategory(groups, category, offset))}
          />
        )
      }
    >
      <ListGroup>
        {entries.map((entry, index) => (
          <ListRow
            key={entry.id}
            title={entry.question}
            trailing={
              isReordering && (
                <MoveButtons
                  name={entry.question}
                  index={index}
                  itemCount={entries.length}
                  isDisabled={isMoveDisabled}
                  onMove={(offset) => saveOrder(moveEntry(groups, entry.id, offset))}
                />
              )
            }
            onPress={
              isReordering
                ? undefined
                : () => navigation.navigate('FaqEntryEditor', { entry, categories })
            }
          />
        ))}
      </ListGroup>
    </Section>
  );

  return (
    <EntityList
      entityName="faqEntry"
      icon="help"
      isGrouped={false}
      query={faq}
      items={faq.data && groups}
      renderItem={renderGroup}
      onAdd={() => navigation.navigate('FaqEntryEditor', { categories })}
      headerAction={
        (faq.data?.length ?? 0) > 1 && (
          <Button
            label={isReordering ? t('common.done') : t('adminContent.faqEntry.reorder')}
            icon={isReordering ? 'check' : 'swap-vert'}
            variant="secondary"
            size="small"
            onPress={() => setIsReordering(!isReordering)}
          />
        )
      }
    />
  );
}
