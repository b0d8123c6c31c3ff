import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSignOut } from '@/hooks/useAuthentication';
import { useIsOnline } from '@/hooks/useIsOnline';
import { MINIMUM_TARGET_SIZE } from '@/theme/metrics';

export function SignOutButton() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Touchable
        role="button"
        label={t('common.signOut')}
        onPress={() => setIsConfirming(true)}
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        gap="$sm"
        minHeight={MINIMUM_TARGET_SIZE}
      >
        <Icon name="logout" size={20} color="muted" />
        <Text variant="bodyStrong" color="muted">
          {t('common.signOut')}
        </Text>
      </Touchable>
      {isConfirming && (
        <ConfirmDialog
          title={t('more.signOut.title')}
          message={t(isOnline ? 'more.signOut.message' : 'more.signOut.offlineMessage')}
          confirmLabel={t('common.signOut')}
          isDestructive
          isLoading={signOut.isPending}
          onConfirm={signOut.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
