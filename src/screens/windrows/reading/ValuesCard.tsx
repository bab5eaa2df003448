import type {Measure} from '../../../../domain/log';
import {ActionButton} from '../../../components/ActionButton';
import {Columns} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {useProbeState} from '../../../hooks/probe';
import {LiveValues} from './LiveValues';
import type {SetDraft} from './setDraft';
import {SourceNote} from './SourceNote';

type Props = {
  draft: SetDraft;
  onType: (measure: Measure, text: string) => void;
  onMeasureAgain: () => void;
  onClear: () => void;
};

export const ValuesCard = ({draft, onType, onMeasureAgain, onClear}: Props) => {
  const isConnected = useProbeState().status === 'connected';
  const {kept, typed} = draft.slots[draft.position];
  return (
    <Section>
      <SourceNote draft={draft} />
      <LiveValues draft={draft} onType={onType} />
      {(kept || typed) && (
        <Columns>
          {isConnected && (
            <ActionButton
              type="outline"
              title={kept ? 'Measure again' : 'Use the probe'}
              onPress={onMeasureAgain}
            />
          )}
          <ActionButton type="outline" title="Clear" onPress={onClear} />
        </Columns>
      )}
    </Section>
  );
};
