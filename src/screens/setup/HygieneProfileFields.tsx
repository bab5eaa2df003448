import {useEffect} from 'react';
import {type Control, useFormContext, useWatch} from 'react-hook-form';
import type * as z from 'zod';
import {stepLabel} from '../../../domain/hygieneLabels';
import {
  type HygieneProfile,
  hygieneProfileKinds,
  hygieneProfileLabels,
  stepsOf,
} from '../../../domain/hygieneProfiles';
import type {siteSettingsSchema} from '../../../domain/site';
import {FieldFrame} from '../../components/form/FieldFrame';
import {SegmentsField} from '../../components/form/SegmentsField';
import {NumberField} from '../../components/form/TextField';
import {Columns, Row} from '../../components/Row';
import {Tag} from '../../components/Tag';

type Settings = z.input<typeof siteSettingsSchema>;

const shortLabels = {eu: 'EU', bioAbfV: 'BioAbfV', own: 'Own'};

const Steps = ({profile}: {profile: HygieneProfile}) => (
  <FieldFrame label="A windrow needs any one of these">
    <Row wrap>
      {stepsOf(profile).map(step => (
        <Tag
          key={step.tempC}
          tone="info"
          icon="thermostat"
          text={stepLabel(step)}
        />
      ))}
    </Row>
  </FieldFrame>
);

const OwnStepFields = ({control}: {control: Control<Settings>}) => (
  <>
    <NumberField
      control={control}
      name="hygieneProfile.tempC"
      label="Temperature"
      icon="thermostat"
      unit="°C"
      hint="A day counts if its coldest reading reaches this"
    />
    <Columns>
      <NumberField
        control={control}
        name="hygieneProfile.days"
        label="Days"
        icon="date-range"
        hint="In one run"
        input={{keyboardType: 'number-pad'}}
      />
      <NumberField
        control={control}
        name="hygieneProfile.turns"
        label="Turns"
        icon="autorenew"
        hint="Within those days"
        input={{keyboardType: 'number-pad'}}
      />
    </Columns>
  </>
);

export const HygieneProfileFields = () => {
  const {control, clearErrors} = useFormContext<Settings>();
  const kind = useWatch({control, name: 'hygieneProfile.kind'});

  // Or the form would point at fields that are no longer shown.
  useEffect(() => clearErrors('hygieneProfile'), [kind, clearErrors]);

  return (
    <>
      <SegmentsField
        control={control}
        name="hygieneProfile.kind"
        label="Hygiene profile"
        values={hygieneProfileKinds}
        labels={shortLabels}
        hint={hygieneProfileLabels[kind]}
      />
      {kind === 'own' ? (
        <OwnStepFields control={control} />
      ) : (
        <Steps profile={{kind}} />
      )}
    </>
  );
};
