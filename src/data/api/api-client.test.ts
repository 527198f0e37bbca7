import { createApiClient } from './api-client';
import { unwrapResponse } from './api-error';

function requestAccount(sendRequest, onUnauthorized = jest.fn()) {
  const api = createApiClient({
    baseUrl: 'https://api.picot.test',
    sendRequest,
    getToken: () => 'token',
    onUnauthorized,
  });
  return unwrapResponse(api.GET('/account'));
}

test('a request carries the token as a bearer header', async () => {
  expect(await requestAccount(async (request) => Response.json(request.headers.get('Authorization')))).toBe(
    'Bearer token',
  );
});

test('a 401 reports the refused token', async () => {
  const onUnauthorized = jest.fn();
  await requestAccount(async () => new Response(null, { status: 401 }), onUnauthorized).catch(() => undefined);
  expect(onUnauthorized).toHaveBeenCalledWith('token', false);
});

test.each([
  ['a network failure', () => Promise.reject(new TypeError('Network request failed'))],
  ['the error page of a proxy', async () => new Response('<h1>Bad Gateway</h1>', { status: 502 })],
  ['the login page of a captive portal', async () => new Response('<h1>Welcome</h1>')],
])('%s is service_down', async (_title, sendRequest) => {
  await expect(requestAccount(sendRequest)).rejects.toMatchObject({ body: { reason: 'service_down' } });
});
