import { useTranslation } from 'react-i18next';

import { EntityList } from '@/components/admin-content/EntityList';
import { EntityRow } from '@/components/admin-content/EntityRow';
import { IconCircle } from '@/components/ui/Icon';
import { useAdminVipAreas } from '@/hooks/useAdminContent';
import { useVenues } from '@/hooks/useVenues';
import type { ScreenProps } from '@/navigation/types';
import { formatCents } from '@/utils/money';

export function AdminVipAreasScreen({ navigation }: Readonly<ScreenProps<'AdminVipAreas'>>) {
  const { t } = useTranslation();
  const areas = useAdminVipAreas();
  const venues = useVenues().data;
  return (
    <EntityList
      entityName="vipArea"
      icon="weekend"
      query={areas}
      items={areas.data}
      onAdd={() => navigation.navigate('VipAreaEditor')}
      renderItem={(area) => (
        <EntityRow
          leading={<IconCircle name="weekend" color={area.isActive ? 'accent' : 'muted'} />}
          overline={venues?.find(({ id }) => id === area.venueId)?.name}
          title={area.name}
          details={[
            t('common.guests', { count: area.capacity }),
            t('adminContent.vipArea.terms', {
              minimum: formatCents(area.minSpendCents),
              deposit: formatCents(area.depositCents),
            }),
          ]}
          badge={!area.isActive && { label: t('adminContent.inactive') }}
          onPress={() => navigation.navigate('VipAreaEditor', { area })}
        />
      )}
    />
  );
}
