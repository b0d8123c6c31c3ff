import { ResultPanel, type ResultContent } from '@/components/scanner/ResultPanel';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Theme, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MINIMUM_TARGET_SIZE } from '@/theme/metrics';

type Action = Pick<ButtonProps, 'label' | 'onPress'>;

interface CashierResultProps {
  content: ResultContent;
  action: Action;
  secondaryAction?: Action;
}

/** Fills a StackScreen with an outcome, in the colours of the door's results. */
export function CashierResult({ content, action, secondaryAction }: Readonly<CashierResultProps>) {
  const footer = (
    <>
      <Button {...action} variant="onFill" size="staff" />
      {secondaryAction && (
        <Touchable {...secondaryAction} minHeight={MINIMUM_TARGET_SIZE} justifyContent="center">
          <Text variant="button" color="onFill" textAlign="center">
            {secondaryAction.label}
          </Text>
        </Touchable>
      )}
    </>
  );
  return (
    <YStack flex={1} paddingTop="$sm">
      <Theme name="dark">
        <ResultPanel {...content} isFullHeight footer={footer} />
      </Theme>
    </YStack>
  );
}
