import type { MessageErrorCode } from '@/shared/error-codes/messages';

export const messages = {};

export const messageErrors: Record<MessageErrorCode, string> = {};
