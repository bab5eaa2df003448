import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {dayLabel} from '../../../../domain/days';
import {keyNumber} from '../../../../domain/wasteCatalogue';
import {ActionButton} from '../../../components/ActionButton';
import {Banner} from '../../../components/Banner';
import {ItemRow} from '../../../components/list/Item';
import {useLastLoad} from '../../../hooks/lots';
import {useMaterialTypes} from '../../../hooks/materialTypes';
import {asIfTyped, useFillMaterial, useIntakeForm} from './intakeForm';

/** Offers what the vehicle brought last time. Weights are never carried over. */
export const LastLoadOffer = () => {
  const {control, setValue} = useIntakeForm();
  const fillMaterial = useFillMaterial();
  const materialTypes = useMaterialTypes().data;
  const load = useLastLoad(useWatch({control, name: 'plate'}) ?? '');
  const [takenLoadId, setTakenLoadId] = useState<string>();

  if (!load || load.id === takenLoadId) {
    return null;
  }

  const fillIn = () => {
    const materialType = materialTypes?.find(
      ({id, archived}) => id === load.materialTypeId && !archived,
    );
    Keyboard.dismiss();
    setValue('plate', load.plate, asIfTyped);
    setValue('supplierId', load.supplierId, asIfTyped);
    setValue('materialTypeId', materialType?.id ?? null, asIfTyped);
    setValue('unit', load.unit, asIfTyped);
    fillMaterial(load);
    setTakenLoadId(load.id);
  };

  return (
    <Banner icon="history" text={`Last here on ${dayLabel(load.receivedAt)}`}>
      <ItemRow
        title={load.supplierName}
        detail={`${keyNumber(load.wasteKey)} · ${load.description}`}
      />
      <ActionButton title="Same as last time" onPress={fillIn} />
    </Banner>
  );
};
