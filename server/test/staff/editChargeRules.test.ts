import {expect, test} from 'vitest';
import {chargeRules} from '../../src/db/schema/chargeRules.js';
import {areRulesAmbiguous} from '../../src/staff/chargeRules/areRulesAmbiguous.js';
import {chargeRuleInputSchema} from '../../src/staff/chargeRules/chargeRuleInputSchema.js';
import {inputBuilders} from '../factories/staff.js';
import {createEditor} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function postRule(values: object = {}) {
  const {client} = await createEditor(server);
  const input = await inputBuilders['charge-rules']();
  return client.post('/staff/charge-rules').send({...input, ...values});
}

test.each([
  ['an overlapping band', 409, {lowerBound: 999_999, upperBound: null}],
  ['a band of another measure', 409, {bandMeasure: 'engineCc'}],
  ['one of its fuels', 409, {fuels: ['diesel', 'cng']}],
  ['one of its zones', 409, {insuranceZone: 'A'}],
  ['the adjacent band', 201, {lowerBound: 1_000_000, upperBound: null}],
  ['another fuel', 201, {fuels: ['cng']}],
  ['a later start date', 201, {effectiveFrom: '1990-06-01'}],
])(
  'a second rule with %s is answered with %i',
  async (_title, code, values) => {
    await postRule();

    const {status} = await postRule(values);

    expect(status).toBe(code);
  },
);

test('of two concurrent overlapping rules, only one is saved', async () => {
  const responses = await Promise.all([postRule(), postRule()]);

  expect(responses.map(({status}) => status).sort()).toEqual([201, 409]);
});

test.each([
  ['stateCode', null],
  ['stateCode', 'ZZ'],
  ['upperBound', 0],
  ['rateBase', 'premium'],
  ['effectiveTo', '1989-12-31'],
])('%s refuses %j', async (fieldName, value) => {
  const {body} = await postRule({[fieldName]: value});

  expect(body.fieldErrors).toHaveProperty(fieldName);
});

test('every migrated rule can be saved again unchanged', async () => {
  const rows = await server.db.select().from(chargeRules);
  const rules = rows.map(row => chargeRuleInputSchema.parse(row));

  const ambiguousRules = rules.filter(rule =>
    rules.some(other => other !== rule && areRulesAmbiguous(rule, other)),
  );

  expect(rules).not.toHaveLength(0);
  expect(ambiguousRules).toEqual([]);
});
