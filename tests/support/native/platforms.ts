import type { NativePlatform } from '@/platform/native/NativePlatform';

export const IOS: NativePlatform = { os: 'ios' };
export const ANDROID: NativePlatform = { os: 'android', apiLevel: 34 };
export const ANDROID_10: NativePlatform = { os: 'android', apiLevel: 29 };
export const PLATFORMS = [IOS, ANDROID];

/** Lists a service's fake and its native adapter on each platform, for `describe.each`. */
export function listImplementations<Fixture>(
  createFakeFixture: () => Fixture,
  createNativeFixture: (platform: NativePlatform) => Fixture,
): { name: string; createFixture: () => Fixture }[] {
  return [
    { name: 'fake', createFixture: createFakeFixture },
    ...PLATFORMS.map((platform) => ({
      name: platform.os,
      createFixture: () => createNativeFixture(platform),
    })),
  ];
}
