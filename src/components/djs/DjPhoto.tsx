import type { DjSummary } from '@/api/schema';
import { Artwork } from '@/components/ui/Artwork';
import { Avatar } from '@/components/ui/Avatar';

/** A DJ's round portrait, or initials when there is no photo. */
export function DjPhoto({ dj, size }: Readonly<{ dj: DjSummary; size: number }>) {
  return dj.photo ? (
    <Artwork image={dj.photo} width={size} height={size} borderRadius="$full" />
  ) : (
    <Avatar name={dj.name} size={size} />
  );
}
