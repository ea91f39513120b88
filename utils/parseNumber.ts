type ParsedNumber =
  | { kind: "number"; value: number }
  /** Text such as "1,250", whose separator is a decimal mark or a thousands separator. */
  | { kind: "ambiguous"; decimalValue: number; groupedValue: number }
  | { kind: "invalid" };

const AMBIGUOUS = /^([1-9]\d{0,2})[.,](\d{3})$/;
const UNGROUPED = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the integer part, its separator, and a fraction that follows a different separator. */
const GROUPED = /^([1-9]\d{0,2}([ '’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Parses a non-negative number with either decimal mark and an optional `unitSuffix`. */
export function parseNumber(text: string, unitSuffix: RegExp): ParsedNumber {
  // NFKC maps no-break spaces and full-width digits to ASCII.
  const numberText = text.normalize("NFKC").trim().replace(unitSuffix, "").trim();

  const ambiguousMatch = AMBIGUOUS.exec(numberText);
  if (ambiguousMatch) {
    const [, leadingDigits, trailingDigits] = ambiguousMatch;
    return {
      kind: "ambiguous",
      decimalValue: Number(`${leadingDigits}.${trailingDigits}`),
      groupedValue: Number(leadingDigits + trailingDigits),
    };
  }
  if (UNGROUPED.test(numberText)) {
    return { kind: "number", value: Number(numberText.replace(",", ".")) };
  }
  const groupedMatch = GROUPED.exec(numberText);
  if (!groupedMatch) return { kind: "invalid" };
  const [, integerPart, , fraction = ""] = groupedMatch;
  return { kind: "number", value: Number(`${integerPart.replace(/\D/g, "")}.${fraction}`) };
}
