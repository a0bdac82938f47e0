import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  formatMeasure,
  messagesByField,
  parseNumber,
  rangeMessage,
  roundTo,
  signUpSchema,
  toShown,
  toStored,
  unitsForCountry,
  verifySchema,
} from '../index.js';
import { clock, holds } from './support.js';

const IMPERIAL = { units: 'imperial', sugarUnit: 'mmol_l' };

test('a number reads the same however it is typed', () => {
  for (const typed of ['72,5', '72.5', ' 72.5 ', '\u00a072,50', '７２．５']) assert.equal(parseNumber(typed), 72.5);
  assert.equal(parseNumber('−4'), -4);
});

test('an empty field is no value, and a muddled one is never guessed', () => {
  assert.equal(parseNumber('  '), null);
  for (const typed of ['72kg5', '1,234.5.6', '1,234.5', '7 2', '1e2', '0x10', '.'])
    assert.equal(parseNumber(typed), NaN);
});

test('halves round up', () => {
  assert.deepEqual([roundTo(1.005, 2), roundTo(110.5), roundTo(24.95, 1)], [1.01, 111, 25]);
});

test('a value reads back as it was typed, in any unit', () => {
  const measures = fc.constantFrom('weight', 'height', 'waist', 'sugar');
  holds(
    fc.property(
      measures,
      fc.constantFrom({}, IMPERIAL),
      fc.integer({ min: 200, max: 66_000 }),
      (measure, prefs, hundredths) => {
        assert.equal(toShown(measure, toStored(measure, hundredths / 100, prefs), prefs), hundredths / 100);
      },
    ),
  );
});

test('values and ranges are worded in the user’s units', () => {
  assert.equal(formatMeasure('weight', 70, IMPERIAL), '154.3 lb');
  assert.equal(formatMeasure('height', 182.8, IMPERIAL), '6 ft 0 in');
  assert.equal(rangeMessage('weight'), 'Enter a value from 25 kg to 300 kg.');
  assert.equal(rangeMessage('weight', IMPERIAL), 'Enter a value from 55.2 lb to 661.3 lb.');
  assert.equal(rangeMessage('sugar', IMPERIAL), 'Enter a value from 2.3 mmol/L to 33.3 mmol/L.');
});

test('the region presets the units', () => {
  assert.deepEqual(unitsForCountry('US'), { units: 'imperial', sugarUnit: 'mg_dl' });
  assert.deepEqual(unitsForCountry('NZ'), { units: 'metric', sugarUnit: 'mmol_l' });
  assert.deepEqual(unitsForCountry(null), { units: 'metric', sugarUnit: 'mg_dl' });
});

const SIGN_UP = {
  email: 'a@example.com',
  password: 'walking12',
  name: 'Ann',
  birthDate: '1964-03-02',
  accountType: 'general',
};
const signUp = (fields) => signUpSchema(clock).safeParse({ ...SIGN_UP, ...fields });

test('sign-up takes adults only', () => {
  assert.match(messagesByField(signUp({ birthDate: '2030-01-01' }).error).birthDate, /future/);
  assert.match(messagesByField(signUp({ birthDate: '2008-06-16' }).error).birthDate, /18 or over/);
  assert.match(messagesByField(signUp({ birthDate: '1990-02-30' }).error).birthDate, /real date/);
  assert.match(messagesByField(signUp({ birthDate: '1899-12-31' }).error).birthDate, /1900/);
  assert.equal(signUp({ birthDate: '2008-06-15' }).success, true);
});

test('addresses and codes are cleaned, and passwords are left alone', () => {
  const { data } = signUp({ email: ' Walker@Example.com ', password: ' пароль 12 ', name: ' Zoë 🌿 ' });
  assert.deepEqual([data.email, data.password, data.name], ['walker@example.com', ' пароль 12 ', 'Zoë 🌿']);
  assert.equal(verifySchema.parse({ email: data.email, code: ' 0123 4567\n' }).code, '01234567');
});
