import {StyleSheet, View} from 'react-native';
import type {DocumentDetail} from '../../../../domain/documents';
import {useMay} from '../../../context/AccountContext';
import {useDelivery} from '../../../hooks/deliveries';
import {useVoidCheck} from '../../../hooks/documentCopies';
import {useIsVoid} from '../../../hooks/documents';
import {usePrintAction} from '../../../hooks/fileActions';
import {useStack} from '../../../hooks/useStack';
import type {ShelvedFile} from '../../../types/device';
import {Tool} from './Tool';

const BatchTool = ({deliveryId}: {deliveryId: string}) => {
  const navigation = useStack();
  const batchId = useDelivery(deliveryId).data?.batchId;
  return (
    <Tool
      title="Show batch"
      icon="compost"
      disabled={!batchId}
      needsServer={!batchId}
      onPress={() => batchId && navigation.push('BatchDetail', {batchId})}
    />
  );
};

type Props = {document: DocumentDetail; file: ShelvedFile | undefined};

/** Print, the way to its lot or batch and, for an admin, Correct and Void. */
export const DocumentTools = ({document, file}: Props) => {
  const {id: documentId, lotId, deliveryId} = document;
  const navigation = useStack();
  const print = usePrintAction(file, useVoidCheck(document));
  const isVoid = useIsVoid();
  const mayVoid = useMay('voidDocument') && !isVoid(document);
  return (
    <View style={styles.tools}>
      <Tool {...print} />
      {lotId !== null && (
        <Tool
          title="Show lot"
          icon="forest"
          onPress={() => navigation.push('LotDetail', {lotId})}
        />
      )}
      {deliveryId !== null && <BatchTool deliveryId={deliveryId} />}
      {mayVoid && lotId !== null && (
        <Tool
          title="Correct"
          icon="edit"
          needsServer
          onPress={() => navigation.push('CorrectIntake', {lotId})}
        />
      )}
      {mayVoid && (
        <Tool
          title="Void"
          icon="block"
          colour="errorText"
          needsServer
          onPress={() => navigation.push('VoidDocument', {documentId})}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({tools: {flexDirection: 'row'}});
