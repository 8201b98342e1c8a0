import { emailCodeSchema, emailSchema } from '@doughkeep/core/accounts';
import { z } from 'zod';

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeRedemptionSchema = z.object({ email: emailSchema, code: emailCodeSchema });
