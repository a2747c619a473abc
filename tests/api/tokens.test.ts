import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureTokenStorage } from '@/adapters/secureTokenStorage';
import { loadTokens, tokenStore } from '@/api/tokens';

const TOKENS = { accessToken: `header.${btoa('{"sub":"user-1"}')}.signature`, refreshToken: 'r' };

it('restores stored tokens on the next launch', async () => {
  await secureTokenStorage.writeTokens(TOKENS);

  await loadTokens(secureTokenStorage);

  expect(tokenStore.getState().tokens).toEqual(TOKENS);
});

it('ignores the tokens that the keychain kept through a reinstall', async () => {
  await secureTokenStorage.writeTokens(TOKENS);
  await AsyncStorage.clear();

  await loadTokens(secureTokenStorage);

  expect(tokenStore.getState().tokens).toBeNull();
});

it('starts signed out when the stored token is malformed', async () => {
  tokenStore.setState({ isLoaded: false });
  await secureTokenStorage.writeTokens({ ...TOKENS, accessToken: 'malformed' });

  await loadTokens(secureTokenStorage);

  expect(tokenStore.getState()).toMatchObject({ isLoaded: true, tokens: null });
});
