export interface PushService {}

export const devicePush: PushService = {};
