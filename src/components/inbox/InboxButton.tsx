import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useUnreadCount } from '@/hooks/useInbox';

const MAXIMUM_BADGE_COUNT = 9;

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <YStack>
      <IconButton
        icon="notifications"
        label={unreadCount > 0 ? t('inbox.openUnread', { unreadCount }) : t('inbox.title')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <YStack
          aria-hidden
          position="absolute"
          top={-4}
          right={-4}
          minWidth={20}
          paddingHorizontal="$xs"
          alignItems="center"
          borderRadius="$full"
          borderWidth={2}
          borderColor="$background"
          backgroundColor="$accent"
          pointerEvents="none"
        >
          <Text variant="tabLabel" color="onFill" allowFontScaling={false}>
            {unreadCount > MAXIMUM_BADGE_COUNT ? `${MAXIMUM_BADGE_COUNT}+` : unreadCount}
          </Text>
        </YStack>
      )}
    </YStack>
  );
}
