export const permissions = {
  headings: {
    welcome: {
      title: 'See yourself\nin a new light',
      message: 'Live holographic looks for your photos and clips, made entirely on this device.',
    },
    cameraDenied: {
      title: 'Camera access is off',
      message: 'The app cannot work without the camera. Turn it on in your settings.',
    },
    microphoneMissing: {
      title: 'Add sound to your clips',
      message: 'Without the microphone you can still record, but your clips will be silent.',
    },
  },
  camera: { name: 'Camera', reason: 'To show looks live and capture them' },
  microphone: { name: 'Microphone', reason: 'To record sound with your clips' },
  statusNames: { granted: 'Allowed', denied: 'Off' },
  analytics: 'Usage analytics',
  analyticsDescription: 'Anonymous, and never your pictures',
  allowAccess: 'Allow access',
  askAgain: 'Ask again',
  checkAgain: 'Check again',
  continue: 'Continue',
  continueWithoutSound: 'Continue without sound',
  browserInstructions: {
    title: 'Allow access in your browser',
    message:
      'Select the icon beside the web address, then allow the camera and the microphone for this site.',
  },
};
