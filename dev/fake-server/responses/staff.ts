import type { FakeResponses } from '../types';

export const staffResponses: FakeResponses = {};
