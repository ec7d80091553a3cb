export const notifications = {
  channelName: 'Shifts and updates',
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  empty: {
    title: 'You’re all caught up',
    candidate: 'Shift alerts, offers and news about your bookings will show up here.',
    office: 'You’ll hear here when a shift is accepted, a timesheet comes in or someone applies.',
    coordinator: 'Anything that needs your attention will show up here.',
  },
  permission: {
    title: 'Turn on notifications.',
    candidate: 'The first to accept gets the shift, so hear about it right away.',
    office: 'Know right away when a shift is accepted or cancelled.',
  },
};
