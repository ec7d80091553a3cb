import type { PushService } from '@/lib/device/push';

export const fakePushService: PushService = {};
