import { randomUUID } from 'node:crypto';

const SEED_PASSWORD = 'gurtok-dev';

/** Returns functions that call the API, return the response body and throw on an error status. */
function createApiClient(apiUrl, accessToken = undefined) {
  async function sendRequest(method, path, body) {
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        'Accept-Language': 'en',
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok)
      throw new Error(`${method} ${path} returned status=${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  return {
    get: (path) => sendRequest('GET', path, undefined),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path, undefined),
  };
}

function convertToAccount(apiServer, { accessToken, refreshToken, user }) {
  return {
    ...user,
    tokens: { accessToken, refreshToken },
    api: createApiClient(apiServer.url, accessToken),
  };
}

/** Creates an account with a verified e-mail and chosen roles, through the public API. */
export async function registerAccount(
  apiServer,
  { displayName = 'Iryna Melnyk', roles = ['parent'] } = {},
) {
  const email = `${randomUUID()}@example.com`;
  const anonymousApi = createApiClient(apiServer.url);
  await anonymousApi.post('/auth/code/request', { email });
  const code = await apiServer.waitForCode(email);
  const { accessToken, refreshToken } = await anonymousApi.post('/auth/code/verify', {
    email,
    code,
  });
  await createApiClient(apiServer.url, accessToken).patch('/me', { displayName, roles });
  return convertToAccount(apiServer, await anonymousApi.post('/auth/refresh', { refreshToken }));
}

/** Signs in to a sample account: `owner`, `coach`, `tutor`, `parent` or `student`. */
export async function signInToSeedAccount(apiServer, accountName) {
  const credentials = { email: `${accountName}@gurtok.example`, password: SEED_PASSWORD };
  return convertToAccount(
    apiServer,
    await createApiClient(apiServer.url).post('/auth/login', credentials),
  );
}
