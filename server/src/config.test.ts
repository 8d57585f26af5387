import { describe, expect, test } from 'vitest';

import { parseConfig } from './config.ts';

const DATABASE_URL = 'postgresql://user@%2Fvar%2Frun%2Fpostgresql/holographic_camera';

describe('parseConfig', () => {
  test('binds to loopback and trusts no proxy by default', () => {
    expect(parseConfig({ DATABASE_URL, HOST: '' })).toMatchObject({
      host: '127.0.0.1',
      trustedProxies: undefined,
    });
  });

  test.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://user:secret@localhost/camera'],
    ['PORT', '65536'],
    ['ALLOWED_ORIGINS', 'https://camera.example.com/'],
    ['TRUSTED_PROXIES', 'true'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
  ])('names %s when it is %s, and prints no password', (name, value) => {
    const parseVariables = () => parseConfig({ DATABASE_URL, [name]: value });
    expect(parseVariables).toThrow(name);
    expect(parseVariables).not.toThrow('secret');
  });
});
