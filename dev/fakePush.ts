import { setTimeout } from 'node:timers/promises';
import type { PushGateway } from '@/server/core/push-gateway';

export interface SentPush {
  userId: string;
  title: string;
  body: string;
  link?: string;
}

export interface FakePush extends PushGateway {
  sent: SentPush[];
  registeredTokens: string[];
  shouldFail: boolean;
  delayMs: number;
}

export function createFakePush(): FakePush {
  async function simulateRequest(): Promise<void> {
    if (fakePush.delayMs > 0) await setTimeout(fakePush.delayMs);
    if (fakePush.shouldFail) throw new Error('fakePush.shouldFail is true');
  }

  const fakePush: FakePush = {
    sent: [],
    registeredTokens: [],
    shouldFail: false,
    delayMs: 0,
    async register(token) {
      await simulateRequest();
      fakePush.registeredTokens.push(token);
    },
    async send(userId, title, body, link) {
      await simulateRequest();
      fakePush.sent.push({ userId, title, body, link });
    },
  };
  return fakePush;
}
