export const inbox = {
  title: 'Inbox',
  openUnread: 'Inbox, {{unreadCount}} unread',
  unread: 'New',
  emptyTitle: 'No messages yet',
  emptyMessage: 'Shared tickets, VIP answers, refunds and reminders arrive here.',
  browseEvents: 'Browse events',
} as const;
