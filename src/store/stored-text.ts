import { z } from 'zod';

/** An optional line of users' text. An absent, empty or invalid value reads as null. */
export const optionalTextSchema = z.string().min(1).nullable().catch(null);
