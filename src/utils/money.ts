const MINUS_SIGN = '−';

export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats 123450 as "€1,234.50". */
export function formatCents(amountCents: number): string {
  const [euros, cents] = formatAmountInput(Math.abs(amountCents)).split('.');
  return `${amountCents < 0 ? MINUS_SIGN : ''}€${formatCount(Number(euros))}.${cents}`;
}

/** Like formatCents, with a plus sign for a credit. */
export function formatSignedCents(amountCents: number): string {
  return `${amountCents > 0 ? '+' : ''}${formatCents(amountCents)}`;
}

/** Formats 850 as "8.50", which parseAmountCents reads back. */
export function formatAmountInput(amountCents: number): string {
  return `${Math.floor(amountCents / 100)}.${String(amountCents % 100).padStart(2, '0')}`;
}

export type ParsedAmount =
  { amountCents: number } | { reason: 'negative' | 'tooManyDecimals' | 'notANumber' };

/** Reads euros as people type them: "8,50", "8.5", "€ 8". "1.234" is ambiguous and is refused. */
export function parseAmountCents(input: string): ParsedAmount {
  const text = input.replace(/€|eur/gi, '').trim();
  if (/^[-−–]/.test(text)) return { reason: 'negative' };
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(text);
  if (!match || !/\d/.test(text)) return { reason: 'notANumber' };
  const [, euros = '', cents = ''] = match;
  if (cents.length > 2) return { reason: 'tooManyDecimals' };
  return { amountCents: Number(euros) * 100 + Number(cents.padEnd(2, '0')) };
}
