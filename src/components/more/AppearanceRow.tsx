import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { usePreferencesStore, type Appearance } from '@/stores/preferences';

export function AppearanceRow() {
  const { t } = useTranslation();
  const appearance = usePreferencesStore((state) => state.appearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="dark-mode"
        title={t('more.appearance.title')}
        value={t(`more.appearance.${appearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet<Appearance>
          title={t('more.appearance.title')}
          options={[
            { value: 'dark', label: t('more.appearance.dark') },
            { value: 'light', label: t('more.appearance.light') },
            {
              value: 'system',
              label: t('more.appearance.system'),
              description: t('more.appearance.systemHint'),
            },
          ]}
          value={appearance}
          onChange={(value) => usePreferencesStore.setState({ appearance: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
