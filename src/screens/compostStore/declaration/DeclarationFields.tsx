import {analysisValues, type SourceWindrow} from '../../../../domain/batches';
import {CheckRow} from '../../../components/CheckRow';
import {FieldFrame} from '../../../components/form/FieldFrame';
import {NumberField, TextField} from '../../../components/form/TextField';
import {useField} from '../../../components/form/useField';
import {Banner} from '../../../components/Banner';
import {HygieneResult} from '../../../components/HygieneResult';
import {Detail, Heading} from '../../../components/Type';
import {shortfallLabel} from '../batchLabels';
import type {DeclarationControl} from './useDeclarationForm';

type Props = {control: DeclarationControl};

export const ProductFields = ({control}: Props) => (
  <>
    <TextField
      control={control}
      name="qualityClass"
      label="Quality class"
      icon="workspace-premium"
    />
    <TextField
      control={control}
      name="grainMm"
      label="Grain size"
      icon="grain"
      hint="Such as 0–15"
      trailing={<Detail>mm</Detail>}
    />
  </>
);

export const AnalysisFields = ({control}: Props) => (
  <>
    <Heading role="heading">Analysis</Heading>
    {analysisValues.map(({key, name, unit}) => (
      <NumberField
        key={key}
        control={control}
        name={`analysis.${key}`}
        label={name}
        icon="science"
        unit={unit}
      />
    ))}
  </>
);

export const HygieneFields = ({
  control,
  windrows,
}: Props & {windrows: SourceWindrow[]}) => {
  const {value, error, onChange} = useField({control, name: 'hygieneOk'});
  const shortfall = shortfallLabel(windrows);
  return (
    <>
      <Heading role="heading">Hygiene</Heading>
      {windrows.map(({id, name, hygiene}) => (
        <FieldFrame key={id} label={name}>
          <HygieneResult hygiene={hygiene} />
        </FieldFrame>
      ))}
      {shortfall !== undefined && <Banner tone="caution" text={shortfall} />}
      <FieldFrame error={error}>
        <CheckRow
          label="I confirm this batch’s hygiene"
          detail="Your name goes on its data sheets"
          checked={value === true}
          onChange={onChange}
        />
      </FieldFrame>
    </>
  );
};
