import type { EventSummary } from '@/api/schema';
import { EventRow } from '@/components/events/EventRow';
import { useEventDay } from '@/hooks/useEventDay';

export function LinkedEvent({ event }: Readonly<{ event: EventSummary }>) {
  const day = useEventDay(event);
  return <EventRow event={event} subtitle={`${day} · ${event.venueName}`} flyerWidth={36} />;
}
