import { buildFarm, buildField } from '../../../tests/support/factories';
import { groupFieldsByFarm } from './fieldChoices';

const toMap = (records) => new Map(records.map((record) => [record.id, record]));
const farms = toMap(['Alto', 'Brook', 'Empty'].map((name) => buildFarm({ id: name, name })));
const fields = toMap([
  buildField({ farmId: 'Alto', name: 'East', crop: 'maize' }),
  buildField({ farmId: 'Brook', name: 'North', crop: 'maize' }),
  buildField({ farmId: 'Brook', name: 'South', crop: 'cocoa' }),
]);

function listNames(preferredCrop) {
  return groupFieldsByFarm(farms, fields, preferredCrop).map((group) => [
    group.farm.name,
    ...group.fields.map((field) => field.name),
  ]);
}

test('groups fields under their farms in name order', () => {
  expect(listNames(undefined)).toEqual([
    ['Alto', 'East'],
    ['Brook', 'North', 'South'],
  ]);
});

test('lists the fields of the preferred crop and their farm first', () => {
  expect(listNames('cocoa')).toEqual([
    ['Brook', 'South', 'North'],
    ['Alto', 'East'],
  ]);
});
