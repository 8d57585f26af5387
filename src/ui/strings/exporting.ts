export const exporting = {
  targets: { library: 'Save', share: 'Share', stories: 'Stories' },
  progress: 'Export progress',
  formatPercent: (percent: number) => `${percent}%`,
  statuses: {
    queued: 'Waiting for another export',
    rendering: 'Exporting',
    cancelling: 'Cancelling',
  },
  saved: 'Saved to your photo library.',
  downloaded: 'Saved to your downloads.',
  savedInstead: 'Sharing is not available here, so the file was saved instead.',
  notCompleted: 'Your export did not finish. Open it from the Gallery to try again.',
  storiesFallbacks: {
    'not-installed': 'Instagram is not installed. Choose another way to share.',
    'not-configured': 'Stories is not available here. Choose another way to share.',
    failed: 'Instagram did not open. Choose another way to share.',
  },
  locked: {
    formatTitle: (names: string) => `You need Pro for ${names}`,
    editHint: 'Or pick a free effect in Edit.',
    unlock: 'Unlock',
    changeEffect: 'Change effect',
    trim: 'Trim to 8 s',
  },
  tooLong: {
    title: 'Too long for Stories',
    message: 'Stories takes clips of up to 20 seconds.',
    trim: 'Trim to fit',
    share: 'Share instead',
  },
  denied: {
    title: 'Allow saving to your photos',
    message: 'Turn on photo access in your settings. The app only adds to your library.',
    dismiss: 'Not now',
  },
  gestureRequired: { title: 'Ready to share', share: 'Share now' },
  failed: 'Export failed',
};
