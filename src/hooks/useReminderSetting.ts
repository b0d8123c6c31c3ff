import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import { usePreferencesStore } from '@/stores/preferences';

const PERMISSION_QUERY_KEY = ['reminderPermission'];

/** Combines the user's preference with the system's permission, which is read again on foreground. */
export function useReminderSetting() {
  const { reminderScheduler, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const isEnabled = usePreferencesStore((state) => state.areRemindersEnabled);
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: reminderScheduler.getPermission,
    networkMode: 'always',
    staleTime: 0,
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: reminderScheduler.requestPermission,
    onSuccess: (status) => queryClient.setQueryData(PERMISSION_QUERY_KEY, status),
    onError: (error) => crashReporter.reportError(error),
  });

  function setEnabled(areRemindersEnabled: boolean) {
    usePreferencesStore.setState({ areRemindersEnabled });
    if (areRemindersEnabled && permission === 'undetermined') requestPermission();
  }

  const isOn = isEnabled && permission === 'granted';
  return { isOn, isEnabled, permission, setEnabled, requestPermission };
}
