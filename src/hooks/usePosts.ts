import { useApiQuery, usePagedQuery } from './useApiQuery';

export const usePosts = () => usePagedQuery('/posts', {}, { isPersisted: true });

/** Reads a post. The feed's copy stands in until the response arrives, and while offline. */
export function usePost(postId: string) {
  const feedPost = usePosts().data?.find((post) => post.id === postId);
  const query = useApiQuery('/posts/{id}', { path: { id: postId } });
  return { ...query, data: query.data ?? feedPost };
}
