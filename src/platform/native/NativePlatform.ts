export type NativePlatform = { os: 'ios' } | { os: 'android'; apiLevel: number };
