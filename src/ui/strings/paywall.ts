export const paywall = {
  title: 'Film it all with Pro',
  proTitle: 'You have Pro',
  benefits: {
    formatLooks: (lookCount: number) => `Export clips with all ${lookCount} looks`,
    formatGlows: (glowCount: number) => `${glowCount} more glows for your clips`,
    backgroundOnly: 'Background-only clips',
    duration: 'Record up to 15 seconds',
    watermark: 'No watermark on photos or clips',
  },
  showcase: 'Pro effects',
  plans: 'Plans',
  loadingPrices: 'Loading prices',
  products: {
    monthly: {
      name: 'Monthly',
      period: 'per month',
      action: 'Subscribe',
      formatTerms: (price: string) =>
        `Renews automatically at ${price} per month. Cancel in your store account at least 24 hours before it renews.`,
    },
    yearly: {
      name: 'Yearly',
      period: 'per year',
      action: 'Subscribe',
      formatTerms: (price: string) =>
        `Renews automatically at ${price} per year. Cancel in your store account at least 24 hours before it renews.`,
    },
    lifetime: {
      name: 'Lifetime',
      period: 'pay once',
      action: 'Buy Pro',
      formatTerms: (price: string) =>
        `One payment of ${price}. Nothing renews, and Pro is yours to keep.`,
    },
  },
  formatSaving: (percent: number) => `Save ${percent}%`,
  formatActivePlan: (planName: string) => `${planName} plan`,
  formatRenewalDate: (date: string) => `Renews on ${date}`,
  formatEndDate: (date: string) => `Ends on ${date}`,
  restore: 'Restore',
  restoreResults: { pro: 'Pro is restored.', free: 'No purchases to restore.' },
  manageSubscription: 'Manage subscription',
  linkFailed: 'That page cannot be opened right now.',
  terms: 'Terms',
  privacy: 'Privacy',
  welcome: 'Pro is unlocked. Enjoy every look.',
  unconfirmed: {
    title: 'Connect once to confirm Pro',
    message: 'The store has not been reached for 7 days. Pro returns as soon as you are online.',
  },
  pending: {
    title: 'Waiting for approval',
    message: 'Pro unlocks as soon as your payment goes through.',
  },
  cancelled: { title: 'Purchase cancelled', message: 'You have not been charged.' },
  failed: {
    title: 'The purchase did not go through',
    message: 'Check your payment method, then try again.',
  },
};
