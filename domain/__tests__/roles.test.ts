import {mayStrike} from '../log';
import {may, type Permission, roles} from '../roles';

const whoMay = (permission: Permission) =>
  roles.filter(role => may(role, permission));

it.each<Permission>([
  'readRecords',
  'addSupplier',
  'recordIntake',
  'workWindrows',
])('grants %s to every role', permission => {
  expect(whoMay(permission)).toEqual(['operator', 'quality', 'admin']);
});

it.each<Permission>([
  'editBatch',
  'addCustomer',
  'issueDelivery',
  'strikeAnyEntry',
])('grants %s to quality officers and admins', permission => {
  expect(whoMay(permission)).toEqual(['quality', 'admin']);
});

it.each<Permission>([
  'manageSite',
  'editContacts',
  'voidDocument',
  'undoBuild',
])('grants %s to admins alone', permission => {
  expect(whoMay(permission)).toEqual(['admin']);
});

describe('striking out a log entry', () => {
  it('is open to the operator who made it', () => {
    expect(mayStrike({id: 'me', role: 'operator'}, {userId: 'me'})).toBe(true);
  });

  it('is closed to another operator', () => {
    expect(mayStrike({id: 'me', role: 'operator'}, {userId: 'other'})).toBe(
      false,
    );
  });

  it('is open to a quality officer, whoever made it', () => {
    expect(mayStrike({id: 'me', role: 'quality'}, {userId: 'other'})).toBe(
      true,
    );
  });
});
