import type { Context } from '@/server/core/context';

export async function createMatchAlerts(_context: Context): Promise<void> {}
