import {documentTypeLabels} from '../../../../domain/documents';
import type {LotTrace} from '../../../../domain/lots';
import {quantityLabel} from '../../../../domain/quantities';
import {OnlineButton} from '../../../components/ActionButton';
import {Fact} from '../../../components/Fact';
import {ItemRow} from '../../../components/list/Item';
import {Section} from '../../../components/Section';
import {StageTag} from '../../../components/StageTag';
import {useMay} from '../../../context/AccountContext';
import {useStack} from '../../../hooks/useStack';
import {loadFacts} from '../loadFacts';

type Props = {lot: LotTrace};

export const LotIntake = ({lot}: Props) => {
  const navigation = useStack();
  const mayCorrect = useMay('voidDocument') && !lot.voided;
  return (
    <Section title="Intake">
      {loadFacts(lot).map(([label, value]) => (
        <Fact key={label} label={label} value={value} />
      ))}
      <ItemRow
        icon="description"
        title={lot.slipNumber}
        detail={documentTypeLabels.intakeSlip}
        onPress={() =>
          navigation.push('DocumentPreview', {documentId: lot.slipDocId})
        }
      />
      {mayCorrect && (
        <OnlineButton
          type="outline"
          icon="edit"
          title="Correct intake"
          onPress={() => navigation.push('CorrectIntake', {lotId: lot.id})}
        />
      )}
    </Section>
  );
};

export const LotWindrows = ({lot}: Props) => {
  const navigation = useStack();
  if (lot.uses.length === 0) {
    return null;
  }
  return (
    <Section title="Windrows">
      {lot.uses.map(({windrowId, windrowName, stage, qty}) => (
        <ItemRow
          key={windrowId}
          icon="landscape"
          title={windrowName}
          figure={quantityLabel(qty, lot.unit)}
          onPress={() => navigation.push('WindrowDetail', {windrowId})}>
          <StageTag stage={stage} />
        </ItemRow>
      ))}
    </Section>
  );
};

/** Each batch once, though several of the lot's windrows may have gone into it. */
const batchCodesById = ({uses}: LotTrace) =>
  new Map(
    uses.flatMap(({batchId, batchCode}) =>
      batchId && batchCode ? [[batchId, batchCode]] : [],
    ),
  );

export const LotBatches = ({lot}: Props) => {
  const navigation = useStack();
  const batches = [...batchCodesById(lot)];
  if (batches.length === 0) {
    return null;
  }
  return (
    <Section title="Batches">
      {batches.map(([batchId, code]) => (
        <ItemRow
          key={batchId}
          icon="compost"
          title={code}
          onPress={() => navigation.push('BatchDetail', {batchId})}
        />
      ))}
    </Section>
  );
};
