import { z } from 'zod';
import { HOUSEHOLD_ROLES } from '../households.js';
import { ROLES, roleCan, rolesThatCan } from '../roles.js';
import * as field from './fields.js';

const role = z.enum(ROLES);

const NEEDS_UNITS = [
  (body) => !roleCan(body.role, 'sendMoney') || body.unitIds.length > 0,
  { path: ['unitIds'], error: 'no_units_chosen' },
];

export const inviteSchema = z
  .object({
    id: field.id.optional(),
    role,
    unitIds: field.unitIds.default([]),
    // Left out, it is today. Null means "has lived here all along".
    movedInOn: field.day.nullish(),
    householdId: field.id.nullish(),
    replaces: z.boolean().optional(),
    seen: field.seen,
  })
  .refine(...NEEDS_UNITS)
  .refine(
    ({ replaces, role, unitIds }) =>
      !replaces ||
      (unitIds.length === 1 && roleCan(role, 'sendMoney') && !roleCan(role, 'seeHistory')),
    { path: ['replaces'], error: 'invalid_input' },
  );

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

/** A whole membership, as its form holds it. */
export const membershipSchema = membershipChangeSchema.refine(...NEEDS_UNITS);

export const visibilitySchema = z.object({
  showAllExpenses: z.boolean(),
  showOtherUnits: z.boolean(),
  showReports: z.boolean(),
});

export const visibilityEditSchema = visibilitySchema.partial().extend({ seen: field.seen });

const person = { name: field.optionalName, phone: field.optionalName };

export const householdSchema = z.object({
  id: field.id.optional(),
  role: z.enum(HOUSEHOLD_ROLES),
  firstDay: field.day,
  ...person,
  seen: field.seen,
});

export const householdChangeSchema = z.object({
  ...person,
  lastDay: field.day.nullish(),
  leftSpare: z.literal(true).optional(),
  seen: field.seen,
});

export const clearanceSchema = z.object({ id: field.id.optional() });

export const clearanceCheckSchema = z.object({
  number: z.string().catch(''),
  token: z.string().catch(''),
});

export const closeBuildingSchema = z.object({ name: field.name });
