import type { FakeResponses } from '../types';

export const ticketsResponses: FakeResponses = {};
