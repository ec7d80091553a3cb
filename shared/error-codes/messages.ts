export type MessageErrorCode = 'conversation_closed';
