import type { FakeResponses } from '../types';

export const adminOperationsResponses: FakeResponses = {};
