import {StyleSheet} from 'react-native';
import {Glyph, type GlyphName} from '../../../components/Glyph';
import {Row} from '../../../components/Row';
import {Detail} from '../../../components/Type';
import {useProbeState, useSampleKind} from '../../../hooks/probe';
import type {ProbeSample} from '../../../services/probe/sampler';
import type {ColourName} from '../../../theme/palettes';
import {keptAt, type SetDraft} from './setDraft';

type NoteProps = {icon: GlyphName; text: string; colour?: ColourName};

const Note = ({icon, text, colour = 'secondaryText'}: NoteProps) => (
  <Row style={styles.note}>
    <Glyph name={icon} colour={colour} size={20} />
    <Detail aria-live="polite" bold colour={colour}>
      {text}
    </Detail>
  </Row>
);

const sampleNotes: Record<ProbeSample['kind'], NoteProps> = {
  waiting: {icon: 'hourglass-empty', text: 'Waiting for the probe…'},
  live: {icon: 'sensors', text: 'Live from the probe', colour: 'primaryText'},
  incomplete: {
    icon: 'warning-amber',
    text: 'Probe sent incomplete data',
    colour: 'cautionText',
  },
  stale: {
    icon: 'sensors-off',
    text: 'The probe has stopped sending',
    colour: 'cautionText',
  },
};

/** Says where the values in the fields come from, or why there are none. */
export const SourceNote = ({draft}: {draft: SetDraft}) => {
  const isConnected = useProbeState().status === 'connected';
  const kind = useSampleKind();
  const {kept, typed} = draft.slots[draft.position];

  if (keptAt(draft, draft.position)) {
    return <Note icon="check-circle" colour="successText" text="Kept" />;
  }
  if (kind === 'incomplete' || kind === 'stale') {
    return <Note {...sampleNotes[kind]} />;
  }
  if (isConnected && !kept && !draft.isChosen) {
    const text = `Move the probe to the ${draft.position}`;
    return <Note {...sampleNotes[kind]} colour="primaryText" text={text} />;
  }
  if (typed) {
    return <Note icon="edit" text="Typed by hand" />;
  }
  if (!isConnected) {
    return <Note icon="edit" text="Type the values" />;
  }
  return <Note {...sampleNotes[kind]} />;
};

const styles = StyleSheet.create({note: {gap: 6}});
