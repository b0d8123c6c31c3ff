export const checkout = {
  waitlist: {
    join: 'Join waiting list',
    leave: 'Leave waiting list',
    joined: 'We’ll tell you as soon as tickets come back.',
    left: 'You’ve left the waiting list.',
  },
} as const;
