import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { YStack } from '@/components/ui/Stack';
import { useRequestOtpCode, useVerifyOtpCode } from '@/hooks/useAuthentication';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore } from '@/stores/session';

import testLogins from './test-logins.json';

/** Signs in with one tap, through the real code exchange and the dev server's mailbox. */
export function TestLoginPanel() {
  const { apiUrl, fetch } = useServices();
  const insets = useSafeAreaInsets();
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const [isOpen, setIsOpen] = useState(false);
  const requestOtpCode = useRequestOtpCode();
  const verifyOtpCode = useVerifyOtpCode();
  const signIn = useMutation({
    async mutationFn(email: string) {
      await requestOtpCode.mutateAsync(email);
      const response = await fetch(`${apiUrl}/dev/mailbox?email=${encodeURIComponent(email)}`, {});
      const messages: { otpCode: string }[] = await response.json();
      const otpCode = messages.filter((message) => message.otpCode).at(-1)?.otpCode ?? '';
      await verifyOtpCode.mutateAsync({ email, otpCode });
    },
  });

  if (isSignedIn) return null;
  return (
    <YStack position="absolute" top={insets.top + 12} right="$lg">
      <Button
        label="Test logins"
        variant="secondary"
        size="small"
        icon="science"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Test logins" onClose={() => setIsOpen(false)}>
          <ListGroup>
            {testLogins.map(({ label, email }) => (
              <ListRow
                key={email}
                title={label}
                subtitle={email}
                isDisabled={signIn.isPending}
                onPress={() => signIn.mutate(email)}
              />
            ))}
          </ListGroup>
          <ErrorNotice error={signIn.error} />
        </Sheet>
      )}
    </YStack>
  );
}
