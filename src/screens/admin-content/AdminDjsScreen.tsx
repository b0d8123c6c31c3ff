import { EntityList } from '@/components/admin-content/EntityList';
import { EntityRow } from '@/components/admin-content/EntityRow';
import { Artwork } from '@/components/ui/Artwork';
import { useDjs } from '@/hooks/useDjs';
import type { ScreenProps } from '@/navigation/types';

export function AdminDjsScreen({ navigation }: Readonly<ScreenProps<'AdminDjs'>>) {
  const djs = useDjs();
  return (
    <EntityList
      entityName="dj"
      icon="headphones"
      query={djs}
      items={djs.data}
      onAdd={() => navigation.navigate('DjEditor')}
      renderItem={(dj) => (
        <EntityRow
          leading={<Artwork image={dj.photo} width={52} height={52} borderRadius="$full" />}
          title={dj.name}
          details={[dj.genres.join(' · ')]}
          onPress={() => navigation.navigate('DjEditor', { dj })}
        />
      )}
    />
  );
}
