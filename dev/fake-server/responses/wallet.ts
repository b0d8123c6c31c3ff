import type { FakeResponses } from '../types';

export const walletResponses: FakeResponses = {};
