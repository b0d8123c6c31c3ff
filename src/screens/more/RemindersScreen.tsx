import { useTranslation } from 'react-i18next';

import { UpcomingReminders } from '@/components/more/UpcomingReminders';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useReminderSetting } from '@/hooks/useReminderSetting';
import { useServices } from '@/services/ServicesContext';

export function RemindersScreen() {
  const { t } = useTranslation();
  const { system } = useServices();
  const { isOn, permission, setEnabled } = useReminderSetting();
  return (
    <StackScreen title={t('reminders.title')}>
      <ScreenScroll>
        {permission === 'denied' ? (
          <EmptyState
            icon="notifications-off"
            tone="warning"
            title={t('reminders.deniedTitle')}
            message={t('reminders.deniedMessage')}
            action={{ label: t('reminders.openSettings'), onPress: system.openSettings }}
          />
        ) : (
          <Card paddingTop="$sm">
            <Switch label={t('reminders.switchLabel')} isOn={isOn} onChange={setEnabled} />
            <Text variant="caption" color="muted">
              {t('reminders.explanation')}
            </Text>
          </Card>
        )}
        {isOn && <UpcomingReminders />}
      </ScreenScroll>
    </StackScreen>
  );
}
