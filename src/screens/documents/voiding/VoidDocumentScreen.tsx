import type {DocumentDetail} from '../../../../domain/documents';
import type {LotTrace} from '../../../../domain/lots';
import {quantityLabel} from '../../../../domain/quantities';
import {ActionButton, OnlineButton} from '../../../components/ActionButton';
import {Banner} from '../../../components/Banner';
import {ScrollColumn} from '../../../components/ScrollScreen';
import {EmptyState, Loaded} from '../../../components/States';
import {useDelivery} from '../../../hooks/deliveries';
import {useDocument, useIsVoid} from '../../../hooks/documents';
import {useLot} from '../../../hooks/lots';
import {useStack} from '../../../hooks/useStack';
import type {ScreenProps} from '../../../types/routes';
import {DocumentCard} from '../DocumentCard';
import {VoidForm} from './VoidForm';

type Props = {document: DocumentDetail};

const LotInUse = ({document, lot}: Props & {lot: LotTrace}) => {
  const navigation = useStack();
  const windrows = lot.uses.map(use => use.windrowName).join(', ');
  return (
    <ScrollColumn>
      <DocumentCard document={document} />
      <Banner
        tone="caution"
        text={`This slip cannot be voided, because its lot went into ${windrows}. A correction replaces it with a new slip.`}
      />
      <OnlineButton
        title="Correct"
        icon="edit"
        onPress={() => navigation.replace('CorrectIntake', {lotId: lot.id})}
      />
    </ScrollColumn>
  );
};

const VoidIntake = ({document, lotId}: Props & {lotId: string}) => (
  <Loaded query={useLot(lotId)}>
    {lot =>
      lot.uses.length > 0 ? (
        <LotInUse document={document} lot={lot} />
      ) : (
        <VoidForm
          document={document}
          effectOnStock={`${quantityLabel(lot.receivedQty, lot.unit)} of ${lot.description} will leave the raw store.`}
        />
      )
    }
  </Loaded>
);

const VoidDelivery = ({document, deliveryId}: Props & {deliveryId: string}) => (
  <Loaded query={useDelivery(deliveryId)}>
    {({qtyT, batchCode}) => (
      <VoidForm
        document={document}
        effectOnStock={`${quantityLabel(qtyT, 't')} will go back to batch ${batchCode}. The slip and its data sheet are both voided.`}
      />
    )}
  </Loaded>
);

const VoidDocument = ({document}: Props) => {
  const {number, lotId, deliveryId} = document;
  const navigation = useStack();
  const isVoid = useIsVoid();
  if (isVoid(document)) {
    return (
      <EmptyState icon="block" title={`${number} is void`}>
        <ActionButton title="Show document" onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  if (lotId) {
    return <VoidIntake document={document} lotId={lotId} />;
  }
  return (
    deliveryId !== null && (
      <VoidDelivery document={document} deliveryId={deliveryId} />
    )
  );
};

export const VoidDocumentScreen = ({route}: ScreenProps<'VoidDocument'>) => (
  <Loaded query={useDocument(route.params.documentId)}>
    {document => <VoidDocument document={document} />}
  </Loaded>
);
