export const common = {
  appName: 'Holographic Camera',
  back: 'Back',
  backToCamera: 'Back to camera',
  cancel: 'Cancel',
  close: 'Close',
  loading: 'Loading',
  openSettings: 'Open settings',
  pro: 'Pro',
  retry: 'Retry',
  notFoundTitle: 'Nothing here',
  notFoundMessage: 'This link does not lead to anything in the app.',
  prefsNotSaved: 'Your settings could not be saved. Free up some space and try again.',
};
