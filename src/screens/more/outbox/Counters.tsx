import {View} from 'react-native';
import {Columns} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {Detail, Figure} from '../../../components/Type';
import type {ColourName} from '../../../theme/palettes';

type CounterProps = {label: string; count: number; colour: ColourName};

const Counter = ({label, count, colour}: CounterProps) => (
  <View accessible aria-label={`${label}: ${count}`}>
    <Figure centred colour={count > 0 ? colour : 'secondaryText'}>
      {count}
    </Figure>
    <Detail centred>{label}</Detail>
  </View>
);

export const Counters = ({
  pending,
  failed,
}: {
  pending: number;
  failed: number;
}) => (
  <Section>
    <Columns>
      <Counter label="Unsent" count={pending + failed} colour="primaryText" />
      <Counter label="Pending" count={pending} colour="cautionText" />
      <Counter label="Failed" count={failed} colour="errorText" />
    </Columns>
  </Section>
);
