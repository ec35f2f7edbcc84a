import { z } from 'zod';
import { ROLES, roleCan, rolesThatCan } from '../roles.js';
import * as field from './fields.js';

const role = z.enum(ROLES);

export const inviteSchema = z
  .object({
    id: field.id.optional(),
    role,
    unitIds: field.unitIds.default([]),
    // Left out, it is today. Null means "has lived here all along".
    movedInOn: field.day.nullish(),
  })
  .refine((body) => !roleCan(body.role, 'sendMoney') || body.unitIds.length > 0, {
    path: ['unitIds'],
    error: 'no_units_chosen',
  });

export const unitRoleSchema = z.object({ role: role.extract(rolesThatCan('sendMoney')) });

export const inviteAllSchema = unitRoleSchema.extend({ movedInOn: field.day.nullish() });

export const redeemSchema = z.object({ code: z.string().max(2000) });

export const membershipChangeSchema = z
  .object({
    role,
    unitIds: field.unitIds,
    moveIns: field.bounded(z.record(field.id, field.day.nullable())),
    seen: field.seen,
  })
  .partial();

export const visibilitySchema = z.object({
  showAllExpenses: z.boolean(),
  showOtherUnits: z.boolean(),
  showReports: z.boolean(),
});

export const visibilityEditSchema = visibilitySchema.partial().extend({ seen: field.seen });
