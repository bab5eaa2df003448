import {type FieldValues, useWatch} from 'react-hook-form';
import {type Role, roleLabels, roles} from '../../../../domain/roles';
import {MenuField} from '../../../components/form/MenuField';
import type {FieldProps} from '../../../components/form/useField';

const whatEachMayDo: Record<Role, string> = {
  operator:
    'Records intakes, and builds, measures, turns, waters and closes windrows',
  quality:
    'Does all that an operator does, declares batches and issues deliveries',
  admin:
    'Does everything, manages users, places and settings, and voids documents',
};

export const RoleField = <Typed extends FieldValues, Clean>(
  field: Pick<FieldProps<Typed, Clean>, 'control' | 'name'>,
) => {
  const role: Role = useWatch(field);
  return (
    <MenuField
      {...field}
      label="Role"
      icon="badge"
      values={roles}
      labels={roleLabels}
      hint={whatEachMayDo[role]}
    />
  );
};
