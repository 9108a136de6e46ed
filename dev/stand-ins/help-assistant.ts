import type { Assistant, AssistantPrompt, DayTotals } from '../../server/src/assistant/assistant';

const REPLIES = {
  en: {
    cannotSell: "I can't make a sale for you, but these are the steps:",
    noMatch:
      "I don't have an answer for that. Ask me about selling, receipts, your balance or today's totals, or open Support.",
    formatTotals: (today: DayTotals) =>
      `Today you have taken ${today.cashTaken} and earned ${today.commissionEarned} in commission.\n` +
      `Confirmed: ${today.confirmedCount}. Pending: ${today.pendingCount}. Failed: ${today.failedCount}.`,
  },
  es: {
    cannotSell: 'No puedo hacer una venta por ti, pero estos son los pasos:',
    noMatch:
      'No tengo respuesta para eso. Pregúntame sobre ventas, comprobantes, tu saldo o los totales de hoy, o abre Soporte.',
    formatTotals: (today: DayTotals) =>
      `Hoy has cobrado ${today.cashTaken} y ganado ${today.commissionEarned} de comisión.\n` +
      `Confirmadas: ${today.confirmedCount}. Pendientes: ${today.pendingCount}. Fallidas: ${today.failedCount}.`,
  },
};

const TOTALS_QUESTION = /\b(today|totals?|hoy|totales)\b/i;
const STOP_WORDS = new Set(
  getStems('the and for how what can you with does como que una para con los del por'),
);
const HEADING_WEIGHT = 5;

/** Answers with today's totals, or with the section of the help text that best matches. */
export const helpAssistant: Assistant = {
  answerQuestion: (prompt) => Promise.resolve(composeAnswer(prompt)),
};

function composeAnswer({ question, language, helpText, today }: AssistantPrompt): string {
  const replies = REPLIES[language];
  if (TOTALS_QUESTION.test(question)) return replies.formatTotals(today);

  const section = findBestSection(helpText, question);
  if (!section) return replies.noMatch;
  const isSaleProcedure = section.startsWith('1.');
  return isSaleProcedure ? `${replies.cannotSell}\n\n${section}` : section;
}

function findBestSection(helpText: string, question: string): string | undefined {
  const questionStems = getStems(question).filter((stem) => !STOP_WORDS.has(stem));
  const countMatches = (text: string) =>
    questionStems.filter((stem) => getStems(text).includes(stem)).length;

  const sections = [...helpText.matchAll(/^## (.+)\s+([^#]+)/gm)].map(
    ([, heading = '', body = '']) => ({
      body: body.trim(),
      score: countMatches(heading) * HEADING_WEIGHT + countMatches(body),
    }),
  );
  return sections.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score)[0]?.body;
}

/** The first four letters of each word, without accents, so that "failed" matches "fails". */
function getStems(text: string): string[] {
  const words = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .match(/[a-z]{3,}/g);
  return words?.map((word) => word.slice(0, 4)) ?? [];
}
