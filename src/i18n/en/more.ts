export const more = {
  profileLabel: 'Profile: {{name}}, {{email}}',
  djs: 'DJs',
  djProgram: 'DJ program',
  checkIn: 'Check-in',
  vipBookings: 'VIP bookings',
  confirmedCount: '{{count}} confirmed',
  requestedCount: '{{count}} requested',
  wallet: 'Wallet',
  bonus: 'Bonus',
  clubInfo: 'Club info',
  faq: 'FAQ',
  appearance: {
    title: 'Appearance',
    dark: 'Dark',
    light: 'Light',
    system: 'System',
    systemHint: 'Follows your phone’s setting',
  },
  version: 'Nightjar {{version}}',
  signOut: {
    title: 'Sign out?',
    message:
      'The entry codes saved on this phone are removed. Your tickets and your balance stay in your account.',
    offlineMessage:
      'The entry codes saved on this phone are removed, and you can’t sign in again until you’re back online.',
  },
  profile: {
    title: 'Profile',
    saved: 'Profile saved',
    account: 'Account',
    discardTitle: 'Discard your new name?',
    discardMessage: 'It hasn’t been saved yet.',
  },
  signOutEverywhere: {
    action: 'Sign out everywhere',
    hint: 'For a lost or stolen phone',
    title: 'Sign out everywhere?',
    message:
      'Every phone is signed out, this one too, and the entry codes saved on them stop working. You get new codes when you sign in again.',
    confirm: 'Sign out all phones',
    done: 'Signed out on every phone',
  },
  deletion: {
    title: 'Delete account',
    hint: 'Removes your personal details for good',
    heading: 'This can’t be undone',
    explanation:
      'Your name, e-mail address and date of birth are removed. The club keeps its payment records, without your details.',
    blockedHeading: 'Not possible yet',
    blockedExplanation: 'You can delete your account once nothing is left open.',
    blockers: {
      upcomingTicket: {
        title: 'You have an upcoming ticket',
        hint: 'Share it, or wait until the event is over.',
      },
      openBooking: {
        title: 'You have an open VIP booking',
        hint: 'Cancel it, or wait until the event is over.',
      },
      upcomingPurchase: {
        title: 'You paid for an upcoming event',
        hint: 'A refund would go to you, so wait until it’s over.',
      },
      pendingPayment: {
        title: 'A payment or refund is in progress',
        hint: 'Try again once it has gone through.',
      },
      walletShortfall: {
        title: 'Your wallet is on hold',
        hint: 'Contact the club to settle it.',
      },
      lastAdmin: {
        title: 'You’re the only admin',
        hint: 'Make someone else an admin first.',
      },
    },
    lossTitle: 'What you give up',
    balance: 'Wallet balance',
    coins: 'Coins',
    payoutHint: 'To keep your money, have it paid out at the club first.',
    forfeit: 'I give up my {{amount}}',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'Your account is gone for good, on every phone.',
    confirmForfeitMessage: 'Your account and its {{amount}} are gone for good.',
    confirm: 'Delete for good',
    keep: 'Keep my account',
    done: 'Your account has been deleted',
  },
} as const;
