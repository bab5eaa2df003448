import type {
  MaterialType,
  MaterialTypeChange,
  NewMaterialType,
} from '../../../../domain/materialTypes';
import type {Page, PageQuery} from '../../../../domain/replies';
import {materialTypes} from '../../db/schema/siteLists';
import type {SiteContext} from '../context';
import {type Saved, saveOnce} from '../saveOnce';
import {found, ownRow, selectPage} from '../siteRows';

const selectMaterialTypes = ({db}: SiteContext) =>
  db
    .select({
      id: materialTypes.id,
      name: materialTypes.name,
      wasteKey: materialTypes.wasteKey,
      densityTPerM3: materialTypes.densityTPerM3,
      archived: materialTypes.archived,
    })
    .from(materialTypes);

export const listMaterialTypes = (
  context: SiteContext,
  page: PageQuery,
): Promise<Page<MaterialType>> =>
  selectPage(
    context,
    selectMaterialTypes(context),
    {table: materialTypes, orderBy: [materialTypes.nameKey]},
    page,
  );

export const getMaterialType = async (
  context: SiteContext,
  id: string,
): Promise<MaterialType> =>
  found(
    await selectMaterialTypes(context).where(
      ownRow(context, materialTypes, id),
    ),
    'material type',
  );

export const addMaterialType = (
  context: SiteContext,
  material: NewMaterialType,
): Promise<Saved<MaterialType>> =>
  saveOnce(context, {
    table: materialTypes,
    request: material,
    save: async fingerprint => {
      await context.db.insert(materialTypes).values({
        ...material,
        siteId: context.site.id,
        nameKey: material.name.toLowerCase(),
        fingerprint,
      });
      return {...material, archived: false};
    },
    load: () => getMaterialType(context, material.id),
    nameOf: ({name}) => name,
  });

export const changeMaterialType = async (
  context: SiteContext,
  id: string,
  change: MaterialTypeChange,
): Promise<MaterialType> => {
  await context.db
    .update(materialTypes)
    .set({...change, nameKey: change.name?.toLowerCase()})
    .where(ownRow(context, materialTypes, id));
  return getMaterialType(context, id);
};
