import type {
  MaterialType,
  MaterialTypeChange,
  NewMaterialType,
} from '../../../domain/materialTypes';
import type {Client} from './client';

export const materialTypeCalls = (client: Client) => ({
  list: () => client.getAll<MaterialType>('/material-types'),
  add: (material: NewMaterialType) =>
    client.post<MaterialType>('/material-types', material),
  change: (id: string, change: MaterialTypeChange) =>
    client.patch<MaterialType>(`/material-types/${id}`, change),
});
