import { z } from 'zod';
import * as field from './fields.js';

export const PAYMENT_METHODS = ['cash', 'transfer', 'other'];
const PAYMENT_STATUSES = ['pending', 'confirmed', 'rejected', 'voided', 'withdrawn'];

/** Payments like this one that its author has been shown. */
const notTwinOf = z.array(field.id).max(50).optional();

export const paymentSchema = z.object({
  id: field.id.optional(),
  unitId: field.id,
  amount: field.amount,
  date: field.day,
  method: z.enum(PAYMENT_METHODS),
  payerName: field.optionalName,
  note: field.note,
  proofFileId: field.id.nullish(),
  // What it is for, which it covers first.
  collectionId: field.id.nullish(),
  chargeIds: field.bounded(z.array(field.id), 'invalid').nullish(),
  paysAhead: z.boolean().optional(),
  householdId: field.id.nullish(),
  cashAccountId: field.id.nullish(),
  // A rejected payment that this one is sent in place of.
  resends: field.id.nullish(),
  // Its author meant it to be confirmed at once.
  confirmed: z.boolean().optional(),
  notTwinOf,
});

export const paymentBatchSchema = z.object({ payments: field.perUnit(paymentSchema) });

export const confirmationSchema = z.object({
  amount: field.amount.optional(),
  notTwinOf,
  cashAccountId: field.id.nullish(),
});

export const paymentIdsSchema = z.object({
  paymentIds: field.unitIds,
  notTwinOf,
  cashAccountId: field.id.nullish(),
});

export const reissueSchema = paymentSchema.partial().extend({ reason: field.reason });

export const nearbyQuerySchema = z.object({ date: field.day });

export const receiptCheckSchema = z.object({
  receiptNo: z.string().catch(''),
  token: z.string().catch(''),
});

export const reminderSchema = z.object({
  unitIds: field.unitIds.optional(),
  onItsWay: field.amountsByUnit.optional(),
});

export const openedSchema = z.object({ unitIds: field.unitIds, tenantId: field.id.nullish() });

export const paymentQuerySchema = z.object({
  receiptNo: z.string().max(40).optional(),
  unitId: field.id.optional(),
  status: z.enum(PAYMENT_STATUSES).optional(),
  method: z.enum(PAYMENT_METHODS).optional(),
  period: field.period.optional(),
  covers: field.period.optional(),
  search: field.name.optional(),
  ...field.paging,
});
