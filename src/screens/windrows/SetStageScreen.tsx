import {
  activeStages,
  stageChangeSchema,
  stageLabels,
  type Windrow,
} from '../../../domain/windrows';
import {FormScreen} from '../../components/form/FormScreen';
import {SegmentsField} from '../../components/form/SegmentsField';
import {NumberField} from '../../components/form/TextField';
import {Loaded} from '../../components/States';
import {useCheckedForm} from '../../hooks/useCheckedForm';
import {useSetStage, useWindrow} from '../../hooks/windrows';
import type {ScreenProps} from '../../types/routes';
import {windrowLabel} from '../../utils/windrowLabel';

const StageForm = ({windrow}: {windrow: Windrow}) => {
  const setStage = useSetStage();
  const form = useCheckedForm(stageChangeSchema, {
    stage: windrow.stage === 'closed' ? undefined : windrow.stage,
    volumeM3: windrow.volumeM3,
  });
  return (
    <FormScreen
      form={form}
      title={windrowLabel(windrow)}
      save={change => setStage(windrow.id, change)}>
      <SegmentsField
        control={form.control}
        name="stage"
        label="Stage"
        values={activeStages}
        labels={stageLabels}
      />
      <NumberField
        control={form.control}
        name="volumeM3"
        label="Volume"
        icon="landscape"
        unit="m³"
        hint="What it holds now, after shrinking"
      />
    </FormScreen>
  );
};

export const SetStageScreen = ({route}: ScreenProps<'SetStage'>) => (
  <Loaded query={useWindrow(route.params.windrowId)}>
    {windrow => <StageForm windrow={windrow} />}
  </Loaded>
);
