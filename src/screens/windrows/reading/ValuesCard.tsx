import {ActionButton} from '../../../components/ActionButton';
import {Columns} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {useProbeState} from '../../../hooks/probe';
import {LiveValues} from './LiveValues';
import type {SetDraft} from './setDraft';
import {SourceNote} from './SourceNote';
import type {DraftActions} from './useSetDraft';

type Props = {draft: SetDraft; actions: DraftActions};

export const ValuesCard = ({draft, actions}: Props) => {
  const isConnected = useProbeState().status === 'connected';
  const {kept, typed} = draft.slots[draft.position];
  return (
    <Section>
      <SourceNote draft={draft} />
      <LiveValues draft={draft} actions={actions} />
      {(kept || typed) && (
        <Columns>
          {isConnected && (
            <ActionButton
              type="outline"
              title={kept ? 'Measure again' : 'Use the probe'}
              onPress={actions.measureAgain}
            />
          )}
          <ActionButton type="outline" title="Clear" onPress={actions.clear} />
        </Columns>
      )}
    </Section>
  );
};
