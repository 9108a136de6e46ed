import * as v from 'valibot';
import { InputSchema, MoneySchema, PinSchema, TimestampSchema, UuidSchema } from './fields';

export const STORE_STATUSES = ['pending', 'active', 'disabled'] as const;
export type StoreStatus = (typeof STORE_STATUSES)[number];

export const DeploymentSchema = v.object({
  locale: v.string(),
  currency: v.string(),
  time_zone: v.string(),
  support_url: v.nullable(v.string()),
  deposit_instructions: v.nullable(v.string()),
});
export type Deployment = v.InferOutput<typeof DeploymentSchema>;

export const AccountSchema = v.object({
  store: v.object({
    id: UuidSchema,
    terminal_id: v.string(),
    name: v.string(),
    status: v.picklist(STORE_STATUSES),
    low_balance_threshold: v.nullable(MoneySchema),
    deletion_requested_at: v.nullable(TimestampSchema),
  }),
  deployment: DeploymentSchema,
});
export type Account = v.InferOutput<typeof AccountSchema>;

export const SessionGrantSchema = v.object({
  token: v.string(),
  device_token: v.string(),
  account: AccountSchema,
});
export type SessionGrant = v.InferOutput<typeof SessionGrantSchema>;

const CodeSchema = v.nullish(
  v.pipe(InputSchema, v.description('The mailed code. Omit it to have one sent, or sent again.')),
);

export const RegistrationRequestSchema = v.object({
  terminal_id: InputSchema,
  pin: PinSchema,
  name: InputSchema,
  contact_phone: InputSchema,
  code: CodeSchema,
});
export type RegistrationRequest = v.InferOutput<typeof RegistrationRequestSchema>;

export const SignInRequestSchema = v.object({
  terminal_id: InputSchema,
  pin: PinSchema,
  device_token: v.nullish(InputSchema),
  code: CodeSchema,
});
export type SignInRequest = v.InferOutput<typeof SignInRequestSchema>;

export const PinResetRequestSchema = v.object({
  terminal_id: InputSchema,
  new_pin: PinSchema,
  code: CodeSchema,
});
export type PinResetRequest = v.InferOutput<typeof PinResetRequestSchema>;

export const PinChangeRequestSchema = v.object({ current_pin: PinSchema, new_pin: PinSchema });
export type PinChangeRequest = v.InferOutput<typeof PinChangeRequestSchema>;

export const AccountUpdateSchema = v.object({ low_balance_threshold: v.nullable(InputSchema) });

export const DeletionRequestSchema = v.object({ pin: PinSchema });
