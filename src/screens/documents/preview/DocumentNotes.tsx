import {ScrollView, StyleSheet} from 'react-native';
import {
  type DocumentDetail,
  type DocumentLink,
  documentTypeLabels,
  type Voiding,
} from '../../../../domain/documents';
import {ActionButton} from '../../../components/ActionButton';
import {Banner} from '../../../components/Banner';
import {useColumnStyle} from '../../../components/ScrollScreen';
import {Segments} from '../../../components/Segments';
import {useIsVoid} from '../../../hooks/documents';
import {useStack} from '../../../hooks/useStack';
import {sizes} from '../../../theme/sizes';
import {momentLabel} from '../../../utils/phoneTime';

const voidingLabel = (voiding: Voiding | null) =>
  voiding
    ? `Voided by ${voiding.userName}\n${momentLabel(voiding.at)} · ${voiding.reason}`
    : 'This document has been voided';

const SlipLink = ({relation, to}: {relation: string; to: DocumentLink}) => {
  const navigation = useStack();
  return (
    <ActionButton
      type="outline"
      icon="swap-horiz"
      title={`${relation} ${to.number}`}
      onPress={() => navigation.push('DocumentPreview', {documentId: to.id})}
    />
  );
};

type Props = {
  document: DocumentDetail;
  onSwitch: (documentId: string) => void;
};

/** Above the pages: the other half of a pair, a voiding, and the slips before and after a correction. */
export const DocumentNotes = ({document, onSwitch}: Props) => {
  const {type, companion, voided, replaces, replacedBy} = document;
  const isVoid = useIsVoid();
  const column = useColumnStyle();
  if (!companion && !replaces && !isVoid(document)) {
    return null;
  }
  return (
    <ScrollView
      style={styles.notes}
      contentContainerStyle={[column, styles.content]}>
      {companion && (
        <Segments
          label="Document"
          values={['deliverySlip', 'dataSheet']}
          labels={documentTypeLabels}
          value={type}
          onChange={picked => picked !== type && onSwitch(companion.id)}
        />
      )}
      {replacedBy && <SlipLink relation="Replaced by" to={replacedBy} />}
      {replaces && <SlipLink relation="Replaces" to={replaces} />}
      {isVoid(document) && (
        <Banner tone="error" icon="block" text={voidingLabel(voided)} />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  notes: {flexGrow: 0, flexShrink: 0, maxHeight: '35%'},
  content: {paddingBottom: sizes.gap},
});
