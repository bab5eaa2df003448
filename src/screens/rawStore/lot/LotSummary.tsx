import {View} from 'react-native';
import type {RawLot} from '../../../../domain/lots';
import {usedQtyOf} from '../../../../domain/lotStock';
import {quantityLabel} from '../../../../domain/quantities';
import {keyName} from '../../../../domain/wasteCatalogue';
import {Banner} from '../../../components/Banner';
import {HazardTag} from '../../../components/HazardTag';
import {Columns} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {Detail, Figure} from '../../../components/Type';

const Amount = ({label, value}: {label: string; value: string}) => (
  <View accessible>
    <Detail>{label}</Detail>
    <Figure>{value}</Figure>
  </View>
);

export const LotSummary = ({lot}: {lot: RawLot}) => (
  <Section title={lot.description}>
    <Detail>
      {[lot.materialTypeName, keyName(lot.wasteKey)]
        .filter(Boolean)
        .join(' · ')}
    </Detail>
    <HazardTag wasteKey={lot.wasteKey} />
    {lot.voided ? (
      <Banner
        tone="error"
        icon="block"
        text="Its slip was voided, so this lot has left the store."
      />
    ) : (
      <Columns>
        <Amount
          label="In stock"
          value={quantityLabel(lot.remainingQty, lot.unit)}
        />
        <Amount
          label="In windrows"
          value={quantityLabel(usedQtyOf(lot), lot.unit)}
        />
      </Columns>
    )}
  </Section>
);
