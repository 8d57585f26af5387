import { describe, expect, test } from 'vitest';

import { colors } from '@/ui/tokens';

import { createAppConfig } from './createAppConfig.mts';
import easConfig from '../eas.json';
import packageJson from '../package.json';

const STORE_VARIABLES = {
  ...easConfig.build.production.env,
  IOS_BUNDLE_ID: 'com.acme.holo-camera',
  ANDROID_PACKAGE: 'com.acme.holo_camera',
  TERMS_URL: 'https://acme.test/terms',
  PRIVACY_URL: 'https://acme.test/privacy',
};

describe('createAppConfig', () => {
  test('names no host when no variable is set or a variable is empty', () => {
    expect(JSON.stringify(createAppConfig('.', { BACKEND_URL: '' }))).not.toContain('://');
  });

  test('uses the package version and the background colour of the design tokens', () => {
    const expected = { version: packageJson.version, backgroundColor: colors.background };
    expect(createAppConfig('.', {})).toMatchObject(expected);
  });

  test('passes the settings of a store build to the app', () => {
    const variables = { BACKEND_URL: 'https://acme.test/api/', YEARLY_PRODUCT_ID: 'holo.year' };
    expect(createAppConfig('.', { ...STORE_VARIABLES, ...variables })).toMatchObject({
      ios: { bundleIdentifier: 'com.acme.holo-camera' },
      android: { package: 'com.acme.holo_camera' },
      extra: { backendUrl: 'https://acme.test/api', storeProductIds: { yearly: 'holo.year' } },
    });
  });

  test.each([
    ['IOS_BUNDLE_ID', 'com.acme.holo_camera'],
    ['ANDROID_PACKAGE', 'com.acme.holo-camera'],
    ['MONTHLY_PRODUCT_ID', 'Pro Monthly'],
    ['YEARLY_PRODUCT_ID', 'pro_monthly'],
    ['BACKEND_URL', 'localhost:3000'],
    ['BACKEND_URL', 'https://acme.test/?key=1'],
    ['TERMS_URL', 'mailto:legal@acme.test'],
    ['META_APP_ID', 'fb123'],
    ['APP_DISTRIBUTION', 'production'],
  ])('rejects %s=%s by name', (name, value) => {
    expect(() => createAppConfig('.', { [name]: value })).toThrow(`${name} (${value}) must`);
  });

  test.each([
    ['IOS_BUNDLE_ID', undefined],
    ['ANDROID_PACKAGE', 'com.example.camera'],
    ['TERMS_URL', undefined],
    ['PRIVACY_URL', ''],
    ['BACKEND_URL', 'http://acme.test'],
  ])('refuses a store build with %s=%s', (name, value) => {
    expect(() => createAppConfig('.', { ...STORE_VARIABLES, [name]: value })).toThrow(
      new RegExp(`${name} .* in a store build`),
    );
  });
});
