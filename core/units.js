import { roundTo } from './numbers.js';

export const UNIT_SYSTEMS = ['metric', 'imperial'];
export const SUGAR_UNITS = ['mg_dl', 'mmol_l'];

/** `size` is one of the unit, in what is stored. */
const unit = (symbol, size, decimals) => ({ symbol, size, decimals });

const LENGTH = { metric: unit('cm', 1, 0), imperial: unit('in', 2.54, 1) };
const PRESSURE = { metric: unit('mmHg', 1, 0), whole: true };

/** Everything that is measured, with its units and its valid range in stored values. */
export const MEASURES = {
  weight: { min: 25, max: 300, metric: unit('kg', 1, 1), imperial: unit('lb', 0.45359237, 1) },
  height: { min: 100, max: 250, ...LENGTH },
  waist: { min: 30, max: 250, ...LENGTH },
  systolic: { min: 70, max: 250, ...PRESSURE },
  diastolic: { min: 40, max: 150, ...PRESSURE },
  sugar: { min: 40, max: 600, metric: unit('mg/dL', 1, 0), mmol_l: unit('mmol/L', 18, 1) },
  heartRate: { min: 25, max: 250, metric: unit('bpm', 1, 0), whole: true },
  distance: { metric: unit('km', 1000, 2), imperial: unit('mi', 1609.344, 2) },
};

/** `prefs` is `{ units, sugarUnit }`, as on a profile. */
export function unitOf(measure, prefs = {}) {
  const choices = MEASURES[measure];
  return choices[prefs.sugarUnit] ?? choices[prefs.units] ?? choices.metric;
}

export const toStored = (measure, shown, prefs) => roundTo(shown * unitOf(measure, prefs).size, 6);

/** In the user's unit. A value that was typed in that unit keeps up to two decimals, as typed. */
export function toShown(measure, stored, prefs) {
  const { size, decimals } = unitOf(measure, prefs);
  const typed = roundTo(stored / size, 2);
  return toStored(measure, typed, prefs) === stored ? typed : roundTo(stored / size, decimals);
}

export const toFeetAndInches = (inches) => ({
  feet: Math.floor(inches / 12),
  inches: roundTo(inches % 12, 2),
});

function withSymbol(measure, shown, prefs) {
  const { symbol } = unitOf(measure, prefs);
  if (measure !== 'height' || symbol !== 'in') return `${shown} ${symbol}`;
  const { feet, inches } = toFeetAndInches(shown);
  return `${feet} ft ${inches} in`;
}

export const formatMeasure = (measure, stored, prefs) => withSymbol(measure, toShown(measure, stored, prefs), prefs);

/** Both ends are rounded inwards, so that typing either is accepted. */
export function rangeMessage(measure, prefs) {
  const { min, max } = MEASURES[measure];
  const { size, decimals } = unitOf(measure, prefs);
  const scale = 10 ** decimals;
  const end = (round, stored) => withSymbol(measure, round((stored / size) * scale) / scale, prefs);
  return `Enter a value from ${end(Math.ceil, min)} to ${end(Math.floor, max)}.`;
}

const IMPERIAL_COUNTRIES = ['US', 'LR', 'MM'];
const MMOL_COUNTRIES = 'AU CA CH CN CZ DK EE FI GB HK HR HU IE IS KZ LT LV MT MY NL NO NZ RU SE SG SI SK UA ZA'.split(
  ' ',
);

/** The units to preset for an ISO country code. */
export const unitsForCountry = (country) => ({
  units: IMPERIAL_COUNTRIES.includes(country) ? 'imperial' : 'metric',
  sugarUnit: MMOL_COUNTRIES.includes(country) ? 'mmol_l' : 'mg_dl',
});
