import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntityName } from '@/api/adminResource';
import { ScreenList } from '@/components/screen/ScreenList';
import { StackScreen } from '@/components/screen/StackScreen';
import { Button } from '@/components/ui/Button';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { OfflineNotice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';

type ListProps<Item extends { id: string }> = ComponentProps<typeof ScreenList<Item>>;

interface EntityListProps<Item extends { id: string }> extends Omit<
  ListProps<Item>,
  'empty' | 'query'
> {
  entityName: EntityName;
  icon: IconName;
  query: ListProps<Item>['query'] & { dataUpdatedAt: number };
  /** Replaces the entity's own texts, as for a search without matches. */
  emptyTexts?: Pick<EmptyStateProps, 'title' | 'message'>;
  headerAction?: ReactNode;
  onAdd: () => void;
}

/** The scaffold of every admin list, with the button that creates an entity. */
export function EntityList<Item extends { id: string }>({
  entityName,
  icon,
  emptyTexts,
  headerAction,
  onAdd,
  ...listProps
}: Readonly<EntityListProps<Item>>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <StackScreen
      title={t(`adminContent.${entityName}.list`)}
      headerAction={headerAction}
      savedAtMs={listProps.query.dataUpdatedAt}
      footer={
        <>
          <OfflineNotice />
          <Button
            label={t(`adminContent.${entityName}.add`)}
            icon="add"
            isDisabled={!isOnline}
            onPress={onAdd}
          />
        </>
      }
    >
      <ScreenList
        isGrouped
        {...listProps}
        empty={{
          icon,
          title: t(`adminContent.${entityName}.emptyTitle`),
          message: t(`adminContent.${entityName}.emptyMessage`),
          ...emptyTexts,
        }}
      />
    </StackScreen>
  );
}
