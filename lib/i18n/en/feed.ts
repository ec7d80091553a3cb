import type { FeedErrorCode } from '@/shared/error-codes/feed';

export const feed = {};

export const feedErrors: Record<FeedErrorCode, string> = {};
