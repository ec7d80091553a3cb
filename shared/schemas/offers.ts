import { z } from 'zod';
import { idSchema } from './common';

export const offerSchema = z.object({ candidateId: idSchema });
