import {memo} from 'react';
import {
  documentTypeLabels,
  type IssuedDocument,
} from '../../../domain/documents';
import {quantityLabel} from '../../../domain/quantities';
import {ItemCard} from '../../components/list/Item';
import {Caption} from '../../components/Type';
import {VoidTag} from '../../components/VoidTag';
import {momentLabel} from '../../utils/phoneTime';

type Props = {
  document: IssuedDocument;
  isVoid?: boolean;
  onOpen?: (documentId: string) => void;
};

/** Memoised, so that typing a search does not draw a long list again. */
export const DocumentCard = memo(({document, isVoid, onOpen}: Props) => {
  const {id, number, type, partyName, createdAt, qty, unit} = document;
  return (
    <ItemCard
      title={number}
      detail={partyName}
      figure={quantityLabel(qty, unit)}
      onPress={onOpen && (() => onOpen(id))}>
      <Caption>
        {documentTypeLabels[type]} · {momentLabel(createdAt)}
      </Caption>
      {isVoid && <VoidTag />}
    </ItemCard>
  );
});
