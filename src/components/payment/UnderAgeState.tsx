import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function UnderAgeState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="badge"
      tone="warning"
      title={t('checkout.unavailable.underAge')}
      message={t('errors.UNDER_AGE')}
      action={{ label: t('common.done'), onPress: navigation.goBack }}
    />
  );
}
