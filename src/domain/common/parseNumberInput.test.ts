import fc from 'fast-check';
import { parseNumberInput } from './parseNumberInput';

const rule = { minimum: 0, maximum: 5000 };

test('a decimal comma gives the same value as a decimal point', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 500000 }), hundredths => {
      const text = String(hundredths / 100).replace('.', ',');
      expect(parseNumberInput(text, rule)).toEqual({ ok: true, value: hundredths / 100 });
    }),
  );
});

test.each(['6,5,5', '1e3', '-4', 'abc', '', '.'])('refuses %p', text => {
  expect(parseNumberInput(text, rule).ok).toBe(false);
});

test.each(['1,050', '1.050'])('reads %s as thousands where the rule allows it', text => {
  expect(parseNumberInput(text, { ...rule, allowsThousands: true })).toEqual({
    ok: true,
    value: 1050,
  });
});

test('refuses a separator before three digits as ambiguous elsewhere', () => {
  expect(parseNumberInput('1,050', rule).message).toContain('thousands or decimals');
});

test('reads three digits after a leading zero as decimals', () => {
  expect(parseNumberInput('0,125', rule)).toEqual({ ok: true, value: 0.125 });
});

test('refuses a fraction for an integer rule', () => {
  expect(parseNumberInput('2.5', { ...rule, isInteger: true }).message).toBe(
    'Enter a whole number.',
  );
});

test('names the range and the unit for a value out of range', () => {
  expect(parseNumberInput('20', { minimum: 30, maximum: 300, unit: 'kg' }).message).toBe(
    'Enter 30 to 300 kg.',
  );
});
