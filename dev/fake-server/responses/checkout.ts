import type { FakeResponses } from '../types';

export const checkoutResponses: FakeResponses = {};
