import * as Crypto from 'expo-crypto';

const codeVerifierByteCount = 32;

export async function createCodeVerifier(): Promise<string> {
  const bytes = await Crypto.getRandomBytesAsync(codeVerifierByteCount);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns the S256 challenge of RFC 7636: the SHA-256 hash in base64url without padding. */
export async function deriveCodeChallenge(codeVerifier: string): Promise<string> {
  const hash = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  return hash.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
