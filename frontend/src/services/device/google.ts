import { Failure } from '@stepwell/domain/core/failure';
import { AuthRequest, exchangeCodeAsync, makeRedirectUri, Prompt, ResponseType } from 'expo-auth-session';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { withSystemPage } from '../../utils/systemPage';
import type { AskProvider } from '../services';

const GOOGLE = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Google gives a browser its ID token directly, and gives an installed app a code to exchange for one. */
async function requestIdToken(clientId: string): Promise<string | null> {
  const inBrowser = Platform.OS === 'web';
  const { ios, android } = Constants.expoConfig ?? {};
  const appId = Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package;
  const redirectUri = makeRedirectUri({ native: `${appId}:/oauthredirect` });
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    ...(inBrowser && {
      responseType: ResponseType.IdToken,
      usePKCE: false,
      extraParams: { nonce: randomUUID() },
    }),
  });

  const result = await withSystemPage(() => request.promptAsync(GOOGLE));
  if (result.type === 'error') throw result.error;
  if (result.type !== 'success') return null;
  if (inBrowser) return result.params.id_token ?? null;

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const tokens = await exchangeCodeAsync(
    { clientId, redirectUri, code: result.params.code ?? '', extraParams },
    GOOGLE,
  );
  return tokens.idToken ?? null;
}

export function googleSignIn(clientId: string): AskProvider {
  // In the browser, Google's pop-up returns to this app, which hands the result to the window that opened it.
  maybeCompleteAuthSession();
  return async () => {
    const idToken = await requestIdToken(clientId).catch((cause) => {
      throw new Failure('unavailable', 'Google sign-in did not finish. Please try again.', { cause });
    });
    return idToken ? { provider: 'Google', idToken } : null;
  };
}
