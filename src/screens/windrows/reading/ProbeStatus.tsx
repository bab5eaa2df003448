import {useIsFocused} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {Glyph} from '../../../components/Glyph';
import {Fill, Row} from '../../../components/Row';
import {Caption, Detail} from '../../../components/Type';
import {useProbeLink} from '../../../context/ProbeContext';
import {useProbeState} from '../../../hooks/probe';
import {tones} from '../../../theme/palettes';
import {sizes} from '../../../theme/sizes';
import {usePalette} from '../../../theme/usePalette';
import {showProblem} from '../../../utils/toasts';
import {ProbeSearch} from './ProbeSearch';
import {probeWording} from './probeWording';

/** The state of the link in words, with its way out. */
export const ProbeStatus = () => {
  const link = useProbeLink();
  const state = useProbeState();
  const isFocused = useIsFocused();
  const {title, hint, icon, tone, enableLabel, searchLabel} =
    probeWording[state.status];
  const {ground, ink} = tones[tone];
  const note = hint ?? ('device' in state ? state.device.name : undefined);

  return (
    <>
      <Row style={[styles.strip, {backgroundColor: usePalette()[ground]}]}>
        <Glyph name={icon} colour={ink} />
        <Fill aria-live="polite" style={styles.words}>
          <Detail bold colour={ink}>
            {title}
          </Detail>
          {note !== undefined && <Caption colour={ink}>{note}</Caption>}
        </Fill>
        {enableLabel !== undefined && (
          <ActionButton
            type="clear"
            title={enableLabel}
            onPress={() => link.enable().catch(showProblem)}
          />
        )}
        {searchLabel !== undefined && (
          <ActionButton
            type="clear"
            title={searchLabel}
            label={`${searchLabel} probe`}
            onPress={link.search}
          />
        )}
      </Row>
      {isFocused && state.status === 'searching' && (
        <ProbeSearch found={state.found} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.target,
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: sizes.radius,
  },
  words: {gap: 0, paddingVertical: 6},
});
