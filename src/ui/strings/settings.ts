export const settings = {
  title: 'Settings',
  plan: {
    free: { label: 'Get Pro', description: 'Every look in video, longer clips, no watermark.' },
    pro: { label: 'You have Pro', description: 'See or manage your plan.' },
    unconfirmed: {
      label: 'Connect once to confirm Pro',
      description: 'Pro returns when you are online.',
    },
  },
  restorePurchases: 'Restore purchases',
  capturesSection: 'Photos and clips',
  saveOriginal: 'Save original',
  saveOriginalDescription: 'Also save each photo without effect or watermark.',
  clearGallery: 'Clear gallery',
  clearGalleryTitle: 'Delete every capture?',
  clearGalleryMessage: 'This cannot be undone. Copies that you saved to your photo library stay.',
  clearGalleryConfirm: 'Delete all',
  galleryCleared: 'Gallery cleared.',
  clearGalleryFailed: 'The gallery could not be cleared. Try again.',
  privacySection: 'Privacy',
  analytics: 'Usage analytics',
  analyticsDescription:
    'Share anonymous counts of the features you use. Never your photos or clips.',
  about: 'About',
  formatVersion: (version: string) => `Version ${version}`,
  privacyStatement:
    'Your photos and clips are processed and kept on this device. They leave it only when you save or share them. There is no account.\n\nWith usage analytics on, the app sends the names of a few events, such as choosing a look, with a random install ID that is not linked to you. With it off, the app sends nothing.',
  termsSection: 'Purchases',
  termsStatement:
    'Pro is sold and billed by your app store, under its terms. A subscription renews until you cancel it in your store account. Your captures stay yours when Pro ends.',
  privacyPolicy: 'Privacy policy',
  termsOfUse: 'Terms of use',
  licences: 'Licences',
};
