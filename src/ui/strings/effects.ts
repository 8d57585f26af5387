export const effects = {
  looks: 'Looks',
  allLooks: 'All looks',
  glow: 'Glow',
  glowOff: 'Off',
  intensity: 'Intensity',
  backgroundOnly: 'Background only',
  backgroundOnlyUnavailable: 'Background only is unavailable right now',
  noPerson: 'No person found',
  lockExplanation: 'A lock means Pro for video. Photos are free.',
  longClip: 'a clip over 8 s',
  formatEffectName: (lookName: string, glowName: string) => `${lookName} + ${glowName}`,
  formatLockedName: (name: string) => `${name}, locked for video`,
  formatList: (names: string[]) =>
    names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join(''),
};
