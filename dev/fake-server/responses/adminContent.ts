import type { FakeResponses } from '../types';

export const adminContentResponses: FakeResponses = {};
