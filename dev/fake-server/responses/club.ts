import type { FakeResponses } from '../types';

export const clubResponses: FakeResponses = {};
