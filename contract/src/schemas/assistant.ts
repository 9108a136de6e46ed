import * as v from 'valibot';
import { ASSISTANT_MESSAGE_MAX_LENGTH } from '../limits';
import { LANGUAGES } from '../locale';
import { createPageSchema, createTextSchema, TimestampSchema, UuidSchema } from './fields';

export const AssistantMessageSchema = v.object({
  id: UuidSchema,
  role: v.picklist(['user', 'assistant']),
  text: v.string(),
  created_at: TimestampSchema,
});
export type AssistantMessage = v.InferOutput<typeof AssistantMessageSchema>;

export const AssistantPageSchema = v.object({
  ...createPageSchema(AssistantMessageSchema).entries,
  remaining_today: v.number(),
});
export type AssistantPage = v.InferOutput<typeof AssistantPageSchema>;

export const AssistantRequestSchema = v.object({
  text: v.pipe(
    createTextSchema(ASSISTANT_MESSAGE_MAX_LENGTH),
    v.trim(),
    v.nonEmpty('must not be empty'),
  ),
  language: v.nullish(v.picklist(LANGUAGES)),
});
export type AssistantRequest = v.InferOutput<typeof AssistantRequestSchema>;

export const AssistantExchangeSchema = v.object({
  question: AssistantMessageSchema,
  answer: AssistantMessageSchema,
  remaining_today: v.number(),
});
