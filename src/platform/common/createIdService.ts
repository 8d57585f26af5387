import type * as ExpoCrypto from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

import type { IdService } from '@/services/DeviceServices';

const ID_LENGTH = 21;

/** Hermes has no global `crypto`, so nanoid receives its random bytes from expo-crypto. */
export function createIdService(crypto: Pick<typeof ExpoCrypto, 'getRandomValues'>): IdService {
  const generateId = customRandom(urlAlphabet, ID_LENGTH, (byteCount) =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  );
  return { createId: () => generateId() };
}
