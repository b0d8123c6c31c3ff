import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useIsOnline } from '@/hooks/useIsOnline';

import { EntityRow } from './EntityRow';

interface EventSectionProps {
  entityName: 'ticketType' | 'slot';
  icon: IconName;
  isEditable: boolean;
  onAdd: () => void;
  children: ReactElement[];
}

/** The rows of one kind of entity that belongs to an event. */
export function EventSection({
  entityName,
  icon,
  isEditable,
  onAdd,
  children,
}: Readonly<EventSectionProps>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isEditable && children.length === 0) return null;
  return (
    <Section
      title={t(`adminContent.${entityName}.list`)}
      action={
        isEditable && (
          <Button
            label={t('adminContent.hub.add')}
            accessibleLabel={t(`adminContent.${entityName}.add`)}
            icon="add"
            variant="secondary"
            size="small"
            isDisabled={!isOnline}
            onPress={onAdd}
          />
        )
      }
    >
      <ListGroup>
        {children.length > 0 ? (
          children
        ) : (
          <EntityRow
            leading={<IconCircle name={icon} color="muted" />}
            title={t(`adminContent.${entityName}.emptyTitle`)}
            details={[t(`adminContent.${entityName}.emptyMessage`)]}
          />
        )}
      </ListGroup>
    </Section>
  );
}
