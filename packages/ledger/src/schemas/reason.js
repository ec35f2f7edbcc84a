import { z } from 'zod';
import * as field from './fields.js';

export const reasonSchema = z.object({ reason: field.reason });
