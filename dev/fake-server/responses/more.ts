import type { FakeResponses } from '../types';

export const moreResponses: FakeResponses = {
  'POST /auth/sign-out-everywhere': undefined,
  'GET /me/deletion': { blockers: [], balanceCents: 6750, coinBalance: 248 },
  'DELETE /me': undefined,
};
