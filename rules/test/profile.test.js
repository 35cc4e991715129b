import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newProfileSchema, profileChangesSchema } from '../src/profile.js';
import { getInitial } from '../src/text.js';

const validateChanges = (changes, today = '2027-01-08') =>
  profileChangesSchema.validateSync(changes, {
    context: { now: new Date(today) },
  });

test('accepts a birth date before 1970', () => {
  assert.equal(
    validateChanges({ birthDate: '1962-05-04' }).birthDate,
    '1962-05-04',
  );
});

test('refuses a birth date 17 years ago', () => {
  assert.throws(
    () => validateChanges({ birthDate: '2010-01-08' }),
    /18 or older/,
  );
});

test('counts a 29 February birthday from 1 March', () => {
  const changes = { birthDate: '2008-02-29' };
  assert.throws(() => validateChanges(changes, '2026-02-28'), /18 or older/);
  assert.deepEqual(validateChanges(changes, '2026-03-01'), changes);
});

for (const birthDate of [
  '2000-02-31',
  '01/02/1990',
  '1990-13-01',
  '',
  19900102,
]) {
  test(`refuses the birth date ${JSON.stringify(birthDate)}`, () => {
    assert.throws(() => validateChanges({ birthDate }), { path: 'birthDate' });
  });
}

for (const [input, expectedName, expectedInitial] of [
  ['Zoë', 'Zoë', 'Z'],
  ['Zoe\u0308', 'Zoë', 'Z'],
  ['Gal·la', 'Gal·la', 'G'],
  ['काव्य', 'काव्य', 'क'],
  ['🌸Mia', '🌸Mia', '🌸'],
  [' Anna\u00a0 Lena\0\n', 'Anna Lena', 'A'],
]) {
  test(`normalizes the first name ${JSON.stringify(input)}`, () => {
    assert.equal(validateChanges({ firstName: input }).firstName, expectedName);
    assert.equal(getInitial(input), expectedInitial);
  });
}

for (const firstName of ['   ', '\u200b', {}, ['Mia'], 7, null]) {
  test(`refuses the first name ${JSON.stringify(firstName)}`, () => {
    assert.throws(() => validateChanges({ firstName }), { path: 'firstName' });
  });
}

test('counts the bio in code points', () => {
  assert.equal(
    validateChanges({ bio: '🌸'.repeat(251) }).bio,
    '🌸'.repeat(251),
  );
  assert.throws(
    () => validateChanges({ bio: '🌸'.repeat(501) }),
    /at most 500/,
  );
});

test('removes duplicate interests', () => {
  assert.deepEqual(
    validateChanges({ interests: ['yoga', ' Yoga'] }).interests,
    ['yoga'],
  );
});

test('refuses a number with an inner space', () => {
  assert.throws(() => validateChanges({ radiusKm: '1 0' }), {
    path: 'radiusKm',
  });
});

test('drops unknown keys, including constructor', () => {
  assert.deepEqual(
    validateChanges({ constructor: 1, status: 'active', bio: 'Hi' }),
    { bio: 'Hi' },
  );
});

test('requires both confirmations for a new profile', () => {
  for (const path of ['confirmsWoman', 'acceptsRules']) {
    assert.throws(
      () => newProfileSchema.validateSyncAt(path, { [path]: false }),
      { path },
    );
  }
});
