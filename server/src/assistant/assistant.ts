import type { Language } from '@pos/contract/locale';
import type { AssistantMessage } from '@pos/contract/schemas/assistant';

/** A store's totals for today, with amounts formatted for reading. They hold no customer data. */
export interface DayTotals {
  confirmedCount: number;
  pendingCount: number;
  failedCount: number;
  cashTaken: string;
  commissionEarned: string;
}

export interface AssistantPrompt {
  question: string;
  language: Language;
  /** Earlier messages, oldest first. */
  history: Pick<AssistantMessage, 'role' | 'text'>[];
  /** The clerk's guide and sales tips, as Markdown. */
  helpText: string;
  today: DayTotals;
}

/** Answers from its prompt alone. It has no tools, so it cannot start a sale. */
export interface Assistant {
  answerQuestion(prompt: AssistantPrompt, signal: AbortSignal): Promise<string>;
}
