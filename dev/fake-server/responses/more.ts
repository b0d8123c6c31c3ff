import type { FakeResponses } from '../types';

export const moreResponses: FakeResponses = {};
