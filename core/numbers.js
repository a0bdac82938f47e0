/** Rounds half up. The nudge lifts halves that binary stores a hair low, such as 1.005. */
export function roundTo(value, decimals = 0) {
  const scale = 10 ** decimals;
  return Math.floor(value * scale + 0.5 + 1e-9) / scale;
}

/** Reads a typed number with either decimal mark: null when empty, NaN when it is no number. */
export function parseNumber(typed) {
  const text = typed.normalize('NFKC').trim().replace('−', '-').replace(',', '.');
  if (text === '') return null;
  return /^[-+]?(\d+(\.\d*)?|\.\d+)$/.test(text) ? Number(text) : NaN;
}
