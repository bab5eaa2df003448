import {Divider} from '@rneui/themed';
import {Fragment} from 'react';
import type {Batch, SourceWindrow} from '../../../../domain/batches';
import {dayLabel} from '../../../../domain/days';
import {quantityLabel} from '../../../../domain/quantities';
import {Fact} from '../../../components/Fact';
import {HygieneResult} from '../../../components/HygieneResult';
import {ItemRow} from '../../../components/list/Item';
import {Meter} from '../../../components/Meter';
import {Fill, Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {Detail, Figure} from '../../../components/Type';
import {useStack} from '../../../hooks/useStack';
import {momentLabel} from '../../../utils/phoneTime';
import {qualityFacts} from '../batchLabels';
import {BatchStatusTag} from '../BatchStatusTag';

const Stock = ({batch}: {batch: Batch}) => {
  const {status, qtyT, remainingT, declaredAt, declaredByName} = batch;
  return (
    <Section>
      <Row>
        <Fill>
          <Figure>{quantityLabel(remainingT, 't')}</Figure>
          <Detail>left of {quantityLabel(qtyT, 't')}</Detail>
        </Fill>
        <BatchStatusTag status={status} />
      </Row>
      <Meter
        label="Stock left"
        value={remainingT}
        max={qtyT}
        colour="primaryText"
      />
      <Detail>
        {declaredAt
          ? `Declared by ${declaredByName}\n${momentLabel(declaredAt)}`
          : 'It can be delivered once a quality officer has declared it.'}
      </Detail>
    </Section>
  );
};

const Quality = ({batch}: {batch: Batch}) => (
  <Section title="Quality">
    {qualityFacts(batch).map(([label, value]) => (
      <Fact key={label} label={label} value={value} />
    ))}
    <Fact
      label="Hygiene"
      value={batch.hygieneOk ? 'Confirmed' : 'Not confirmed'}
    />
  </Section>
);

const SourceWindrows = ({windrows}: {windrows: SourceWindrow[]}) => {
  const navigation = useStack();
  return (
    <Section title="Source windrows">
      {windrows.map((windrow, index) => (
        <Fragment key={windrow.id}>
          {index > 0 && <Divider />}
          <ItemRow
            title={windrow.name}
            detail={`${windrow.placeName}\n${dayLabel(windrow.builtAt)} to ${dayLabel(windrow.closedAt)}`}
            figure={quantityLabel(windrow.qtyT, 't')}
            onPress={() =>
              navigation.push('WindrowDetail', {windrowId: windrow.id})
            }
          />
          <HygieneResult hygiene={windrow.hygiene} />
        </Fragment>
      ))}
    </Section>
  );
};

export const BatchOverview = ({batch}: {batch: Batch}) => (
  <>
    <Stock batch={batch} />
    <Quality batch={batch} />
    <SourceWindrows windrows={batch.windrows} />
  </>
);
