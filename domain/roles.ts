/** From least to most: each role may do all that the ones before it may. */
export const roles = ['operator', 'quality', 'admin'] as const;

export type Role = (typeof roles)[number];

export const roleLabels: Record<Role, string> = {
  operator: 'Yard operator',
  quality: 'Quality officer',
  admin: 'Admin',
};

const lowestRoleFor = {
  readRecords: 'operator',
  addSupplier: 'operator',
  recordIntake: 'operator',
  workWindrows: 'operator',
  editBatch: 'quality',
  addCustomer: 'quality',
  issueDelivery: 'quality',
  strikeAnyEntry: 'quality',
  manageSite: 'admin',
  editContacts: 'admin',
  voidDocument: 'admin',
  undoBuild: 'admin',
} as const satisfies Record<string, Role>;

export type Permission = keyof typeof lowestRoleFor;

export const may = (role: Role, permission: Permission): boolean =>
  roles.indexOf(role) >= roles.indexOf(lowestRoleFor[permission]);
