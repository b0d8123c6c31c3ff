import { useTranslation } from 'react-i18next';

import type { AdminUser } from '@/api/schema';
import { Sheet } from '@/components/ui/Sheet';
import { BirthDateForm } from '@/forms/birth-date/BirthDateForm';
import { useCorrectBirthDate } from '@/hooks/useAdminUsers';
import { showToast } from '@/stores/toast';

export function BirthDateSheet({
  user,
  onClose,
}: Readonly<{ user: AdminUser; onClose: () => void }>) {
  const { t } = useTranslation();
  const correctBirthDate = useCorrectBirthDate(user.id);

  function handleSuccess() {
    showToast(t('adminOperations.users.birthDateCorrected'));
    onClose();
  }

  return (
    <Sheet title={t('adminOperations.users.correctBirthDate')} onClose={onClose}>
      <BirthDateForm
        birthDate={user.birthDate}
        isSubmitting={correctBirthDate.isPending}
        error={correctBirthDate.error}
        onSubmit={(input) => correctBirthDate.mutate(input, { onSuccess: handleSuccess })}
      />
    </Sheet>
  );
}
