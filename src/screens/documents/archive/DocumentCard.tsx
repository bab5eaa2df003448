import {memo} from 'react';
import {
  documentTypeLabels,
  type IssuedDocument,
} from '../../../../domain/documents';
import {quantityLabel} from '../../../../domain/quantities';
import {ItemCard} from '../../../components/list/Item';
import {Caption} from '../../../components/Type';
import {VoidTag} from '../../../components/VoidTag';
import {useStack} from '../../../hooks/useStack';
import {momentLabel} from '../../../utils/phoneTime';

type Props = {document: IssuedDocument; isVoid: boolean};

export const DocumentCard = memo(({document, isVoid}: Props) => {
  const {id, number, type, partyName, createdAt, qty, unit} = document;
  const navigation = useStack();
  return (
    <ItemCard
      title={number}
      detail={partyName}
      figure={quantityLabel(qty, unit)}
      onPress={() => navigation.navigate('DocumentPreview', {documentId: id})}>
      <Caption>
        {documentTypeLabels[type]} · {momentLabel(createdAt)}
      </Caption>
      {isVoid && <VoidTag />}
    </ItemCard>
  );
});
