import { Failure } from '@stepwell/domain/core/failure';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { withSystemPage } from '../../utils/systemPage';
import type { AskProvider, ProviderProof } from '../services';

export {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';

/** Apple signs the nonce's hash into its token. Firebase is given the nonce itself, so a copied token is no use. */
async function requestProof(): Promise<ProviderProof> {
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const requestedScopes = [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL];
  const { identityToken, authorizationCode, fullName } = await withSystemPage(() =>
    signInAsync({ nonce, requestedScopes }),
  );
  return {
    provider: 'Apple',
    idToken: identityToken ?? '',
    rawNonce,
    revocation: {
      code: authorizationCode ?? '',
      bundleId: Constants.expoConfig?.ios?.bundleIdentifier ?? '',
    },
    name: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' '),
  };
}

export const askApple: AskProvider = () =>
  requestProof().catch((cause: { code?: string }) => {
    if (cause.code === 'ERR_REQUEST_CANCELED') return null;
    throw new Failure('unavailable', 'Apple sign-in did not finish. Please try again.', { cause });
  });
