import {StyleSheet} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {Banner} from '../../../components/Banner';
import {BottomBar} from '../../../components/BottomBar';
import {Fill, Row} from '../../../components/Row';
import {Detail} from '../../../components/Type';
import {useProbeSample} from '../../../hooks/probe';
import {liveValuesOf} from '../../../services/probe/sampler';
import {
  hasUnsavedValues,
  nextOpenPosition,
  readingToKeep,
  type SetDraft,
} from './setDraft';
import type {GuardedButton} from './useTapGuard';

type Props = {
  draft: SetDraft;
  failure?: string;
  save: GuardedButton;
  keep: GuardedButton;
};

/** The field that refuses may be out of sight. */
const RefusalNote = ({draft}: {draft: SetDraft}) => {
  const live = liveValuesOf(useProbeSample());
  return (
    !readingToKeep(draft, live) && (
      <Detail aria-live="polite" bold centred colour="errorText">
        Check the marked fields
      </Detail>
    )
  );
};

export const KeepBar = ({draft, failure, save, keep}: Props) => {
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
            disabled={save.disabled || !canSave}
            onPress={save.onPress}
          />
        </Fill>
        <Fill style={styles.keep}>
          <ActionButton
            large
            icon="check"
            title={nextOpenPosition(draft) ? 'Keep' : 'Keep and save'}
            {...keep}
          />
        </Fill>
      </Row>
    </BottomBar>
  );
};

const styles = StyleSheet.create({keep: {flex: 2.2}});
