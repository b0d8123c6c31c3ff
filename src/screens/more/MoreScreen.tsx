import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AccountLinks } from '@/components/more/AccountLinks';
import { AppearanceRow } from '@/components/more/AppearanceRow';
import { LineupTiles } from '@/components/more/LineupTiles';
import { ProfileRow } from '@/components/more/ProfileRow';
import { SignOutButton } from '@/components/more/SignOutButton';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { TabScreen } from '@/components/screen/TabScreen';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useAuthentication';
import { useReminderSetting } from '@/hooks/useReminderSetting';
import { useServices } from '@/services/ServicesContext';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useServices();
  const user = useCurrentUser();
  const reminderSetting = useReminderSetting();
  return (
    <TabScreen title={t('common.tabs.More')}>
      <ScreenScroll>
        <ProfileRow user={user} onPress={() => navigation.navigate('Profile')} />
        <LineupTiles />
        <AccountLinks isStaff={user.role !== 'guest'} />
        <ListGroup>
          <ListRow
            icon="info"
            title={t('more.clubInfo')}
            onPress={() => navigation.navigate('ClubInfo')}
          />
          <ListRow icon="help" title={t('more.faq')} onPress={() => navigation.navigate('Faq')} />
          <ListRow
            icon="notifications"
            title={t('reminders.title')}
            value={t(reminderSetting.isOn ? 'reminders.on' : 'reminders.off')}
            onPress={() => navigation.navigate('Reminders')}
          />
          <AppearanceRow />
        </ListGroup>
        <SignOutButton />
        <Text variant="caption" color="muted" textAlign="center">
          {t('more.version', { version: appVersion })}
        </Text>
      </ScreenScroll>
    </TabScreen>
  );
}
