import { Text } from '@/components/ui/Text';

const LARGE_TITLE_MAXIMUM_LENGTH = 24;

/** The title below an ArtworkHero. A long one is smaller, so that it does not fill the screen. */
export function HeroTitle({ title }: Readonly<{ title: string }>) {
  return (
    <Text
      role="heading"
      variant={title.length > LARGE_TITLE_MAXIMUM_LENGTH ? 'screenTitle' : 'hero'}
    >
      {title}
    </Text>
  );
}
