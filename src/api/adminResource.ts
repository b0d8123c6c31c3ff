import type { ApiClient } from './client';
import type { GetPath } from './operations';
import { readData } from './readData';

export type EntityName =
  | 'venue'
  | 'event'
  | 'ticketType'
  | 'slot'
  | 'dj'
  | 'post'
  | 'faqEntry'
  | 'vipArea'
  | 'reward'
  | 'round';

/** The operations on one kind of entity that an admin edits. */
export interface AdminResource<Entity, Input> {
  name: EntityName;
  /** The read from which the editor is opened. */
  sourcePath: GetPath;
  /** The other reads that a write changes. */
  dependentPaths: readonly GetPath[];
  createEntity: (api: ApiClient, body: Input) => Promise<{ data?: Entity }>;
  /** Refused with EDIT_CONFLICT unless `entity` is the latest version. */
  updateEntity: (api: ApiClient, entity: Entity, body: Input) => Promise<{ data?: Entity }>;
  deleteEntity: (api: ApiClient, entity: Entity) => Promise<{ data?: unknown }>;
  /** Resolves with undefined, or is refused, when the entity has been deleted. */
  fetchLatest: (api: ApiClient, entity: Entity) => Promise<Entity | undefined>;
}

interface Identity {
  id: string;
  version: number;
}

export const createIdParams = ({ id }: Pick<Identity, 'id'>) => ({ path: { id } });

export const createVersionParams = ({ id, version }: Identity) => ({
  path: { id },
  query: { version },
});

export async function findInList<Entity extends Identity>(
  call: Promise<{ data?: Entity[] }>,
  { id }: Identity,
): Promise<Entity | undefined> {
  return (await readData(call)).find((entity) => entity.id === id);
}
