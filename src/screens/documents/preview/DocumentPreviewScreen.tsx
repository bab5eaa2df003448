import {useLayoutEffect} from 'react';
import type {DocumentDetail} from '../../../../domain/documents';
import {ActionButton, OnlineButton} from '../../../components/ActionButton';
import {BottomBar} from '../../../components/BottomBar';
import {PdfPane} from '../../../components/PdfPane';
import {Columns} from '../../../components/Row';
import {ScrollColumn} from '../../../components/ScrollScreen';
import {
  EmptyState,
  type Fetched,
  Loaded,
  NotLoaded,
} from '../../../components/States';
import {useMay} from '../../../context/AccountContext';
import {useDocumentFiles, useVoidCheck} from '../../../hooks/documentCopies';
import {useDocument, useIsVoid} from '../../../hooks/documents';
import {useShareAction} from '../../../hooks/fileActions';
import type {ScreenProps} from '../../../types/routes';
import {DeliverAgainButton} from './DeliverAgainButton';
import {DocumentNotes} from './DocumentNotes';
import {DocumentTools} from './DocumentTools';

type Props = ScreenProps<'DocumentPreview'>;

type MissingProps = {
  number: string;
  justIssued: boolean;
  download: Fetched<unknown>;
};

/** A bare error just after a save would have the load entered a second time. */
const MissingPdf = ({number, justIssued, download}: MissingProps) => (
  <ScrollColumn>
    {justIssued && download.error ? (
      <EmptyState
        icon="task-alt"
        title={`${number} is saved`}
        hint={`Only its download failed, so do not enter it again. ${download.error.message}`}>
        <ActionButton
          title="Download again"
          icon="download"
          onPress={download.refetch}
        />
      </EmptyState>
    ) : (
      <NotLoaded query={download} />
    )}
  </ScrollColumn>
);

const Preview = ({
  document,
  route,
  navigation,
}: Props & {document: DocumentDetail}) => {
  const {justIssued = false} = route.params;
  const {number, type, deliveryId, replaces} = document;
  const files = useDocumentFiles(document);
  const share = useShareAction(files.all, useVoidCheck(document));
  const isVoid = useIsVoid();
  const mayDeliver = useMay('issueDelivery');

  useLayoutEffect(
    () => navigation.setOptions({title: number}),
    [navigation, number],
  );

  return (
    <>
      <DocumentNotes
        document={document}
        onSwitch={documentId => navigation.setParams({documentId})}
      />
      {files.own.data ? (
        <PdfPane file={files.own.data} downloadAgain={files.downloadAgain} />
      ) : (
        <MissingPdf
          number={number}
          justIssued={justIssued}
          download={files.own}
        />
      )}
      <BottomBar>
        <DocumentTools document={document} file={files.own.data} />
        <Columns>
          {justIssued && type === 'intakeSlip' && !replaces && (
            <OnlineButton
              type="outline"
              title="Next intake"
              icon="add"
              onPress={() => navigation.replace('IntakeForm')}
            />
          )}
          {mayDeliver && isVoid(document) && deliveryId !== null && (
            <DeliverAgainButton deliveryId={deliveryId} />
          )}
          <ActionButton {...share} />
        </Columns>
      </BottomBar>
    </>
  );
};

export const DocumentPreviewScreen = (props: Props) => (
  <Loaded query={useDocument(props.route.params.documentId)}>
    {document => <Preview {...props} document={document} />}
  </Loaded>
);
