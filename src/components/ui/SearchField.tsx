import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { XStack } from './Stack';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, autoFocus, onChange }: Readonly<SearchFieldProps>) {
  const { t } = useTranslation();
  return (
    <XStack
      alignItems="center"
      gap={10}
      minHeight={48}
      paddingLeft="$lg"
      paddingRight="$xs"
      borderRadius="$full"
      backgroundColor="$surface"
    >
      <Icon name="search" color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="muted"
          fill="none"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </XStack>
  );
}
