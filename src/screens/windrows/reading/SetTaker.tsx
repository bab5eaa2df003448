import {useFocusEffect} from '@react-navigation/native';
import type {Reading} from '../../../../domain/log';
import {ActionButton} from '../../../components/ActionButton';
import {Banner} from '../../../components/Banner';
import {AboveKeyboard, ScrollColumn} from '../../../components/ScrollScreen';
import {EmptyState} from '../../../components/States';
import {useSite} from '../../../context/AccountContext';
import {type Question, useConfirm} from '../../../context/ConfirmContext';
import {useDevice} from '../../../context/DeviceContext';
import {useProbeWhileFocused} from '../../../hooks/probe';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import type {WindrowState} from '../../../utils/windrowState';
import {heatWarnings, type Measured} from './heatWarnings';
import {KeepBar} from './KeepBar';
import {LastSet} from './LastSet';
import {PlaceHeading} from './PlaceHeading';
import {PositionTiles} from './PositionTiles';
import {ProbeStatus} from './ProbeStatus';
import {hasUnsavedValues, keptReadings} from './setDraft';
import {useSaveSet} from './useSaveSet';
import {useSetDraft} from './useSetDraft';
import type {TapGuard} from './useTapGuard';
import {ValuesCard} from './ValuesCard';

type Props = {
  windrow: WindrowState;
  guard: TapGuard;
  onSaved: (readings: Reading[]) => void;
  round?: {progress: string; measured: Measured[]; onSkip: () => void};
};

const skipQuestion: Question = {
  title: 'Skip without saving?',
  message: 'What you have entered for this windrow will be lost.',
  confirmLabel: 'Skip',
  cancelLabel: 'Stay',
  destructive: true,
};

/** Takes one reading set of one windrow, alone or as a stop of a round. */
export const SetTaker = ({windrow, guard, onSaved, round}: Props) => {
  useProbeWhileFocused();
  useFocusEffect(useDevice().keepAwake);
  const confirm = useConfirm();
  const {overheatC} = useSite();
  const {saveSet, failure} = useSaveSet(windrow, readings =>
    withoutAsking(() => onSaved(readings)),
  );
  const {draft, actions} = useSetDraft({startsChosen: !round, saveSet});
  const isUnsaved = hasUnsavedValues(draft);
  const withoutAsking = useLeaveGuard(isUnsaved);

  const skip = async () => {
    if (!isUnsaved || (await confirm(skipQuestion))) {
      round?.onSkip();
    }
  };

  // Values that a colleague's closing overtook are not thrown away unasked.
  if (windrow.stage === 'closed' && !isUnsaved) {
    return (
      <EmptyState
        icon="lock-outline"
        title="This windrow is closed"
        hint="It takes no more readings."
      />
    );
  }

  const previous = round?.measured.slice(-1) ?? [];
  const here = {windrow, readings: keptReadings(draft)};
  const warnings = heatWarnings([...previous, here], overheatC);

  return (
    <AboveKeyboard>
      <ScrollColumn>
        {warnings.length > 0 && (
          <Banner tone="alarm" text={warnings.join('\n')} />
        )}
        <PlaceHeading
          windrow={windrow}
          progress={round?.progress}
          savedCount={round?.measured.length}>
          {round && (
            <ActionButton
              type="outline"
              title="Skip"
              icon="skip-next"
              onPress={guard(skip)}
            />
          )}
        </PlaceHeading>
        <ProbeStatus />
        <PositionTiles draft={draft} onChoose={actions.choose} />
        <ValuesCard key={draft.position} draft={draft} actions={actions} />
        <LastSet windrow={windrow} />
      </ScrollColumn>
      <KeepBar
        draft={draft}
        failure={failure}
        onSave={guard(actions.save)}
        onKeep={guard(actions.keep)}
      />
    </AboveKeyboard>
  );
};
