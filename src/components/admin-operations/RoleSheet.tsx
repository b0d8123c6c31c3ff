import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminUser } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/Notice';
import { OptionCard, RadioMark } from '@/components/ui/OptionCard';
import { Sheet } from '@/components/ui/Sheet';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAssignRole } from '@/hooks/useAdminUsers';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSessionStore } from '@/stores/session';
import { showToast } from '@/stores/toast';

export const ROLES = ['guest', 'door', 'cashier', 'admin'] as const;

export function RoleSheet({ user, onClose }: Readonly<{ user: AdminUser; onClose: () => void }>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOwnAccount = useSessionStore(({ session }) => session?.user.id === user.id);
  const assignRole = useAssignRole(user.id);
  const [selectedRole, setSelectedRole] = useState(user.role);
  const isChanged = selectedRole !== user.role;

  function handleSuccess({ role }: AdminUser) {
    showToast(t('adminOperations.users.roleAssigned', { role: t(`common.roles.${role}`) }));
    onClose();
  }

  return (
    <Sheet
      title={t('adminOperations.users.role')}
      onClose={onClose}
      footer={
        <>
          {isOwnAccount && isChanged && (
            <Notice tone="warning" text={t('adminOperations.users.ownRoleWarning')} />
          )}
          <ErrorNotice error={assignRole.error} />
          <OfflineNotice />
          <Button
            label={t('adminOperations.users.roleSubmit')}
            isDisabled={!isOnline || !isChanged}
            isLoading={assignRole.isPending}
            onPress={() => assignRole.mutate(selectedRole, { onSuccess: handleSuccess })}
          />
        </>
      }
    >
      <YStack role="radiogroup" gap="$sm">
        {ROLES.map((role) => {
          const name = t(`common.roles.${role}`);
          const description = t(`adminOperations.users.roleDescriptions.${role}`);
          return (
            <OptionCard
              key={role}
              label={`${name}, ${description}`}
              isChecked={role === selectedRole}
              onPress={() => setSelectedRole(role)}
            >
              <RadioMark isChecked={role === selectedRole} />
              <YStack flex={1}>
                <Text variant="bodyStrong">{name}</Text>
                <Text variant="caption" color="muted">
                  {description}
                </Text>
              </YStack>
            </OptionCard>
          );
        })}
      </YStack>
    </Sheet>
  );
}
