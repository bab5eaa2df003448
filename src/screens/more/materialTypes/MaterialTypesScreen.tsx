import type {MaterialType} from '../../../../domain/materialTypes';
import {keyNumber} from '../../../../domain/wasteCatalogue';
import {ItemCard} from '../../../components/list/Item';
import {QueryList} from '../../../components/list/QueryList';
import {Tag} from '../../../components/Tag';
import {useMaterialTypes} from '../../../hooks/materialTypes';
import type {ScreenProps} from '../../../types/routes';

const detailOf = ({wasteKey, densityTPerM3}: MaterialType) =>
  `${keyNumber(wasteKey)} · ${densityTPerM3} t/m³`;

export const MaterialTypesScreen = ({
  navigation,
}: ScreenProps<'MaterialTypes'>) => (
  <QueryList
    query={useMaterialTypes()}
    renderItem={materialType => (
      <ItemCard
        title={materialType.name}
        detail={detailOf(materialType)}
        onPress={() => navigation.navigate('MaterialTypeForm', {materialType})}>
        {materialType.archived && <Tag icon="archive" text="Archived" />}
      </ItemCard>
    )}
    empty={{
      icon: 'category',
      title: 'No material types yet',
      hint: 'Add what you take in often. Picking one on an intake fills in its waste key and density.',
    }}
    add={{
      label: 'New material type',
      onPress: () => navigation.navigate('MaterialTypeForm'),
    }}
  />
);
