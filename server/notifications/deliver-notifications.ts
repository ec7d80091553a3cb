import type { Context } from '@/server/core/context';

export async function deliverNotifications(_context: Context): Promise<void> {}
