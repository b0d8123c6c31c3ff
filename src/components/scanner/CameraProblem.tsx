import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/stores/toast';

interface CameraProblemProps {
  isDenied: boolean;
  onRetry: () => void;
}

/** Explains a denied permission, or else a camera that did not start. */
export function CameraProblem({ isDenied, onRetry }: Readonly<CameraProblemProps>) {
  const { t } = useTranslation();
  const { system } = useServices();
  const openSettings = () =>
    system.openSettings().catch(() => showToast(t('staff.scanner.settingsFailed'), 'error'));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isDenied ? (
        <EmptyState
          icon="no-photography"
          tone="warning"
          title={t('staff.scanner.deniedTitle')}
          message={t('staff.scanner.deniedMessage')}
          action={{ label: t('staff.scanner.openSettings'), onPress: openSettings }}
        />
      ) : (
        <EmptyState
          icon="videocam-off"
          tone="error"
          title={t('staff.scanner.mountErrorTitle')}
          message={t('staff.scanner.mountErrorMessage')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
