interface DocumentLine {
  label: string;
  value: string;
}

/** A document for a paper roll or a message: a receipt or a day close. */
export interface PrintDocument {
  title: string;
  subtitle: string;
  amount: string;
  sections: { heading?: string; lines: DocumentLine[] }[];
}

/** A 58 mm roll has a printable width of 48 mm. Thermal paper has no grey. */
const ROLL_STYLES = `
  @page { margin: 3mm 5mm; }
  body { width: 48mm; margin: 0 auto; font: 8pt/1.3 sans-serif; color: #000; background: #fff; overflow-wrap: anywhere; }
  header { text-align: center; font-weight: bold; }
  h1 { margin: 0; font-size: 11pt; }
  h2 { margin: 0; font-size: 8pt; }
  .amount { font-size: 16pt; }
  section { margin-top: 2mm; padding-top: 2mm; border-top: 1px dashed; }
  p { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 2mm; margin: 1mm 0; break-inside: avoid; }`;

export function renderDocumentHtml({ title, subtitle, amount, sections }: PrintDocument): string {
  const body = sections.map(({ heading, lines }) => {
    const rows = lines.map(
      ({ label, value }) => `<p><span>${escapeHtml(label)}</span> <b>${escapeHtml(value)}</b></p>`,
    );
    return `<section>${heading ? `<h2>${escapeHtml(heading)}</h2>` : ''}${rows.join('')}</section>`;
  });
  return `<!doctype html><meta charset="utf-8"><style>${ROLL_STYLES}</style>
    <header><h1>${escapeHtml(title)}</h1>${escapeHtml(subtitle)}<div class="amount">${escapeHtml(amount)}</div></header>
    ${body.join('')}`;
}

export function renderDocumentText({ title, subtitle, sections }: PrintDocument): string {
  const paragraphs = sections.map(({ heading, lines }) =>
    [heading, ...lines.map(({ label, value }) => `${label}: ${value}`)].filter(Boolean).join('\n'),
  );
  return [`${title}\n${subtitle}`, ...paragraphs].join('\n\n');
}

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}
