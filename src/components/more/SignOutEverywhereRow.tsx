import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { useSignOutEverywhere } from '@/hooks/useAuthentication';
import { useIsOnline } from '@/hooks/useIsOnline';

export function SignOutEverywhereRow() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signOutEverywhere = useSignOutEverywhere();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    signOutEverywhere.reset();
    setIsConfirming(false);
  }

  return (
    <>
      <ListRow
        icon="phonelink-erase"
        title={t('more.signOutEverywhere.action')}
        subtitle={t('more.signOutEverywhere.hint')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('more.signOutEverywhere.title')}
          message={t('more.signOutEverywhere.message')}
          confirmLabel={t('more.signOutEverywhere.confirm')}
          isDestructive
          isLoading={signOutEverywhere.isPending}
          error={signOutEverywhere.error}
          onConfirm={signOutEverywhere.mutate}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
