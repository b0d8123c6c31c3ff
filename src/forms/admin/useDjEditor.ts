import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { djResource } from '@/api/adminResources';
import type { Dj } from '@/api/schema';
import { createOptionalTextRule, createRequiredTextRule } from '@/forms/rules';

import { createImageRule } from './rules';
import { useEditor } from './useEditor';

const MAXIMUM_GENRE_COUNT = 8;
const MAXIMUM_GENRE_LENGTH = 30;

const parseGenres = (text: string) =>
  [...new Set(text.split(',').map((genre) => genre.trim()))].filter(Boolean);

function areGenresValid(text: string): boolean {
  const genres = parseGenres(text);
  return (
    genres.length <= MAXIMUM_GENRE_COUNT &&
    genres.every((genre) => genre.length <= MAXIMUM_GENRE_LENGTH)
  );
}

export function useDjEditor(entity: Dj | undefined) {
  const { t } = useTranslation();
  return useEditor({
    resource: djResource,
    entity,
    schema: object({
      photo: createImageRule(),
      name: createRequiredTextRule(t),
      genres: createOptionalTextRule().test(
        'areValid',
        t('adminContent.dj.invalidGenres'),
        areGenresValid,
      ),
      bio: createOptionalTextRule(),
    }),
    createValues: (dj) => ({
      photo: dj?.photo ?? null,
      name: dj?.name ?? '',
      genres: dj?.genres.join(', ') ?? '',
      bio: dj?.bio ?? '',
    }),
    createInput: ({ photo, name, genres, bio }) => ({
      photoId: photo?.id,
      name,
      genres: parseGenres(genres),
      bio,
    }),
  });
}
