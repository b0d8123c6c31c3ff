import type { BirthDateInput, Role } from '@/api/schema';

import { useApiMutation } from './useApiMutation';
import { useApiQuery, usePagedQuery } from './useApiQuery';

/** Includes '/me', because admins can change their own account. */
const USER_PATHS = ['/admin/users', '/admin/users/{id}', '/me'] as const;

export const useAdminUsers = (search: string, role: Role | undefined) =>
  usePagedQuery(
    '/admin/users',
    { query: { search: search || undefined, role } },
    { keepsPreviousData: true },
  );

export const useAdminUser = (userId: string) =>
  useApiQuery('/admin/users/{id}', { path: { id: userId } }, { staleTime: 0 });

export const useAssignRole = (userId: string) =>
  useApiMutation({
    send: (api, role: Role) =>
      api.PUT('/admin/users/{id}/role', { params: { path: { id: userId } }, body: { role } }),
    invalidates: USER_PATHS,
  });

export const useCorrectBirthDate = (userId: string) =>
  useApiMutation({
    send: (api, body: BirthDateInput) =>
      api.PUT('/admin/users/{id}/birth-date', { params: { path: { id: userId } }, body }),
    invalidates: USER_PATHS,
  });

export const useAuditEntries = () => usePagedQuery('/admin/audit-entries', {}, { staleTime: 0 });
