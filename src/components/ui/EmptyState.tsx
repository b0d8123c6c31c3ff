import { Button } from './Button';
import { IconCircle, type IconName } from './Icon';
import { YStack } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; isLoading?: boolean; onPress: () => void };
  tone?: 'accent' | 'success' | 'warning' | 'error';
}

/** Says why there is nothing to show, and offers the next step. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = 'accent',
}: Readonly<EmptyStateProps>) {
  return (
    <YStack
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="$lg"
      paddingHorizontal="$xl"
      paddingVertical="$xxl"
    >
      <IconCircle name={icon} size={72} color={tone} fill={`${tone}Tonal`} />
      <YStack gap="$xs" maxWidth={300}>
        <Text role="heading" variant="heading" textAlign="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" textAlign="center">
            {message}
          </Text>
        ) : null}
      </YStack>
      {action && <Button variant="secondary" size="medium" {...action} />}
    </YStack>
  );
}
