import {StyleSheet} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {Banner} from '../../../components/Banner';
import {BottomBar} from '../../../components/BottomBar';
import {Fill, Row} from '../../../components/Row';
import {Detail} from '../../../components/Type';
import {useProbeSample} from '../../../hooks/probe';
import type {ProbeValues} from '../../../services/probe/parseRecord';
import {liveValuesOf} from '../../../services/probe/sampler';
import {
  checkSet,
  hasUnsavedValues,
  nextOpenPosition,
  readingToKeep,
  type SetDraft,
} from './setDraft';

type Props = {
  draft: SetDraft;
  failure?: string;
  onSave: () => void;
  onKeep: () => void;
};

const refusalOf = (draft: SetDraft, live?: ProbeValues) => {
  if (!readingToKeep(draft, live)) {
    return 'Check the marked fields';
  }
  if (checkSet(draft, live).faultyPosition === draft.position) {
    return `Keep or clear the ${draft.position} values first`;
  }
};

/** The field that refuses may be out of sight. */
const RefusalNote = ({draft}: {draft: SetDraft}) => {
  const refusal = refusalOf(draft, liveValuesOf(useProbeSample()));
  return (
    refusal !== undefined && (
      <Detail aria-live="polite" bold centred colour="errorText">
        {refusal}
      </Detail>
    )
  );
};

export const KeepBar = ({draft, failure, onSave, onKeep}: Props) => {
  const canSave = draft.isChosen || hasUnsavedValues(draft);
  return (
    <BottomBar>
      {failure !== undefined && <Banner tone="error" text={failure} />}
      {draft.isRefused && <RefusalNote draft={draft} />}
      <Row>
        <Fill>
          <ActionButton
            large
            type="outline"
            title="Save"
            disabled={!canSave}
            onPress={onSave}
          />
        </Fill>
        <Fill style={styles.keep}>
          <ActionButton
            large
            icon="check"
            title={nextOpenPosition(draft) ? 'Keep' : 'Keep and save'}
            onPress={onKeep}
          />
        </Fill>
      </Row>
    </BottomBar>
  );
};

const styles = StyleSheet.create({keep: {flex: 2.2}});
