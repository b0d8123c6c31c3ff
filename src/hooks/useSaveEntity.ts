import { useState } from 'react';

import type { AdminResource } from '@/api/adminResource';
import { ApiError, hasErrorCode } from '@/api/ApiError';

import { useResourceMutation } from './useAdminContent';

/** Creates or updates an entity. After an EDIT_CONFLICT, `conflictingEntity` is the other admin's version. */
export function useSaveEntity<Entity, Input>(resource: AdminResource<Entity, Input>) {
  const [conflictingEntity, setConflictingEntity] = useState<Entity>();
  const save = useResourceMutation(
    resource,
    async (api, { entity, input }: { entity: Entity | undefined; input: Input }) => {
      if (!entity) return resource.createEntity(api, input);
      try {
        return await resource.updateEntity(api, entity, input);
      } catch (error) {
        if (!hasErrorCode(error, 'EDIT_CONFLICT')) throw error;
        const latestEntity = await resource.fetchLatest(api, entity);
        if (!latestEntity) {
          throw new ApiError(404, { code: 'NOT_FOUND', message: `${resource.name} was deleted` });
        }
        setConflictingEntity(latestEntity);
        throw error;
      }
    },
  );
  return { save, conflictingEntity, clearConflict: () => setConflictingEntity(undefined) };
}
