import { useTranslation } from 'react-i18next';

import type { AdminEvent } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/Notice';
import { useSetEventPublished } from '@/hooks/useAdminContent';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showToast } from '@/stores/toast';

export function PublishButton({ adminEvent }: Readonly<{ adminEvent: AdminEvent }>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const setPublished = useSetEventPublished(adminEvent);

  // The refetch unmounts this button, after which mutate's own callbacks would not run.
  const publishEvent = () =>
    setPublished.mutateAsync(true).then(
      () => showToast(t('adminContent.hub.published')),
      () => {}, // ErrorNotice shows the error.
    );

  return (
    <>
      {isOnline && !setPublished.error && <Notice text={t('adminContent.hub.draftNotice')} />}
      <ErrorNotice error={setPublished.error} />
      <OfflineNotice />
      <Button
        label={t('adminContent.hub.publish')}
        isLoading={setPublished.isPending}
        isDisabled={!isOnline}
        onPress={publishEvent}
      />
    </>
  );
}
