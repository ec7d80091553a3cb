export type SupportErrorCode = 'ticket_closed' | 'ticket_type_mismatch';
