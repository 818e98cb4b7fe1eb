import {
  EXPENSE_KINDS,
  LIMITS,
  MAX_AMOUNT_CENTS,
  SPLIT_MODES,
  validateExpense,
} from '@pitsplit/shared';
import { z } from 'zod';
import {
  checkRule,
  createTextSchema,
  currencySchema,
  defineComponent,
  idSchema,
  instantSchema,
  integerSchema,
  knownUserSchema,
} from './common';

/** The largest weight is an exact amount. */
const MAX_WEIGHT = MAX_AMOUNT_CENTS;

const expenseKindSchema = defineComponent('ExpenseKind', z.enum(EXPENSE_KINDS));
const splitModeSchema = defineComponent('SplitMode', z.enum(SPLIT_MODES));
const signedAmountSchema = z.int().min(-MAX_AMOUNT_CENTS).max(MAX_AMOUNT_CENTS);

export const expenseInputSchema = defineComponent(
  'ExpenseInput',
  z
    .object({
      id: idSchema,
      groupId: idSchema,
      kind: expenseKindSchema,
      title: createTextSchema(LIMITS.expenseTitleLength),
      amountCents: signedAmountSchema.describe('Negative for a refund, and never 0'),
      currency: currencySchema,
      payerId: idSchema,
      shares: z
        .array(z.object({ userId: idSchema, weight: z.int().min(0).max(MAX_WEIGHT) }))
        .min(1)
        .max(LIMITS.groupMembers),
      spentAt: instantSchema,
      updatedAt: instantSchema,
      convertedTotalCents: signedAmountSchema
        .nullable()
        .default(null)
        .describe("The total in the group's currency, with the sign of amountCents"),
      splitMode: splitModeSchema.optional(),
      tripIds: z
        .array(idSchema)
        .max(LIMITS.expenseTripIds)
        .default([])
        .describe('The trips behind a split by distance. With them, the weights are metres'),
    })
    .superRefine(checkRule(validateExpense)),
);

const expenseShareSchema = defineComponent(
  'ExpenseShare',
  z.object({
    userId: z.string(),
    weight: integerSchema,
    shareCents: integerSchema,
    convertedShareCents: integerSchema.nullable(),
  }),
);

export const expenseSchema = defineComponent(
  'Expense',
  z.object({
    id: z.string(),
    groupId: z.string(),
    creatorId: z.string(),
    kind: expenseKindSchema,
    title: z.string(),
    amountCents: integerSchema,
    currency: currencySchema,
    convertedTotalCents: integerSchema.nullable(),
    payerId: z.string(),
    shares: z.array(expenseShareSchema).describe('In userId order, before declines'),
    splitMode: splitModeSchema,
    tripIds: z.array(z.string()),
    spentAt: z.string(),
    declinedUserIds: z.array(z.string()),
    users: z.array(knownUserSchema).describe('The creator, the payer and everyone with a share'),
    status: z.enum(['active', 'deleted']),
    updatedAt: z.string(),
    changedAt: z.string().nullable(),
    changeSequence: integerSchema,
  }),
);

const expenseRevisionSchema = defineComponent(
  'ExpenseRevision',
  z.object({
    kind: z.enum(['edited', 'deleted']),
    createdAt: z.string(),
    before: expenseSchema,
    after: expenseSchema,
  }),
);

export const expenseRevisionPageSchema = defineComponent(
  'ExpenseRevisionPage',
  z.object({ revisions: z.array(expenseRevisionSchema), nextCursor: z.string().nullable() }),
);

export type ExpenseInput = z.output<typeof expenseInputSchema>;
export type Expense = z.output<typeof expenseSchema>;
export type ExpenseRevisionPage = z.output<typeof expenseRevisionPageSchema>;
