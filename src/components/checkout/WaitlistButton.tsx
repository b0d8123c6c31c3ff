import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useWaitlistToggle } from '@/hooks/useWaitlistToggle';

/** Joins or leaves the waiting list of a sold-out ticket type. */
export function WaitlistButton({ ticketTypeId }: Readonly<{ ticketTypeId: string }>) {
  const isOnline = useIsOnline();
  const toggle = useWaitlistToggle(ticketTypeId);
  return <Button {...toggle} variant="secondary" size="small" isDisabled={!isOnline} />;
}
