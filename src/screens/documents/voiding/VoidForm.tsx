import type {IssuedDocument} from '../../../../domain/documents';
import {reasonSchema} from '../../../../domain/fields';
import {Banner} from '../../../components/Banner';
import {FormScreen} from '../../../components/form/FormScreen';
import {ReasonField} from '../../../components/form/ReasonField';
import {useVoidDocument} from '../../../hooks/documents';
import {useCheckedForm} from '../../../hooks/useCheckedForm';
import {DocumentCard} from '../DocumentCard';

type Props = {document: IssuedDocument; effectOnStock: string};

export const VoidForm = ({document, effectOnStock}: Props) => {
  const voidDocument = useVoidDocument();
  const form = useCheckedForm(reasonSchema, {reason: ''});
  return (
    <FormScreen
      form={form}
      above={
        <>
          <DocumentCard document={document} />
          <Banner
            tone="caution"
            text={`${effectOnStock} This cannot be undone.`}
          />
        </>
      }
      save={({reason}) => voidDocument(document.id, reason)}
      saveLabel="Void"
      destructive>
      <ReasonField
        control={form.control}
        name="reason"
        hint="The document stays in the archive, marked VOID with this reason"
      />
    </FormScreen>
  );
};
