import { clubVenue, getUser, rooftopVenue, users } from '../fixtures';
import { Refusal, type FakeRequest, type FakeResponses } from '../types';

export const FAKE_OTP_CODE = '246810';

/** A token of the fake server is its user's ID. */
const getCaller = ({ headers }: FakeRequest) =>
  users.find(({ id }) => headers.get('Authorization') === `Bearer ${id}`) ?? getUser('guest');

export const accountResponses: FakeResponses = {
  'GET /healthz': undefined,
  'POST /auth/request-code': undefined,
  'POST /auth/verify': ({ body }) => {
    const user = users.find(({ email }) => email === body.email) ?? getUser('guest');
    return body.otpCode === FAKE_OTP_CODE
      ? { token: user.id, deviceToken: 'device-token', user }
      : new Refusal('OTP_INVALID', 400);
  },
  'POST /auth/sign-out': undefined,
  'GET /me': getCaller,
  'PUT /me/profile': (request) => ({ ...getCaller(request), ...request.body }),
  'GET /venues': [clubVenue, rooftopVenue],
  'GET /wallet': { balanceCents: 6750, coinBalance: 248, shortfallCents: 0 },
};
