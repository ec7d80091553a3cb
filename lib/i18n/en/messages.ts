import type { MessageErrorCode } from '@/shared/error-codes/messages';

export const messages = {
  title: 'Messages',
  messageOffice: 'Message the office',
  messageCandidate: 'Send a message',
  callOffice: 'Call the office',
  callCandidate: 'Call',
  sendEmail: 'Send an e-mail',
  unread_one: '{{count}} new message',
  unread_other: '{{count}} new messages',
  from: 'from {{name}}',
  inputLabel: 'Message',
  send: 'Send',
  you: 'You',
  emptyTitle: 'No messages yet',
  emptyBody: 'Messages about this shift stay open until 7\u00a0days after it ends.',
  quickReplies: {
    candidate: ['Running 10 minutes late', 'On my way', 'Where should I park?', 'Thank you!'],
    office: ['Please arrive 15 minutes early', 'Are you on your way?', 'No problem', 'Thank you!'],
  },
};

export const messageErrors: Record<MessageErrorCode, string> = {
  conversation_closed: 'This conversation is closed.',
};
