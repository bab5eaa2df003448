import type {Batch} from '../../../../domain/batches';
import {ActionButton} from '../../../components/ActionButton';
import {BottomBar} from '../../../components/BottomBar';
import {PdfPane} from '../../../components/PdfPane';
import {Columns} from '../../../components/Row';
import {Loaded} from '../../../components/States';
import {useBatch, useBatchRecord} from '../../../hooks/batches';
import {usePrintAction, useShareAction} from '../../../hooks/fileActions';
import type {ScreenProps} from '../../../types/routes';

const BatchRecord = ({batch}: {batch: Batch}) => {
  const record = useBatchRecord(batch);
  const print = usePrintAction(record.data);
  const share = useShareAction(record.data && [record.data]);
  return (
    <>
      <Loaded query={record}>
        {file => (
          <PdfPane
            file={file}
            downloadAgain={() => record.refetch({throwOnError: true})}
          />
        )}
      </Loaded>
      <BottomBar>
        <Columns>
          <ActionButton type="outline" {...print} />
          <ActionButton {...share} />
        </Columns>
      </BottomBar>
    </>
  );
};

export const BatchRecordScreen = ({route}: ScreenProps<'BatchRecord'>) => (
  <Loaded query={useBatch(route.params.batchId)}>
    {batch => <BatchRecord batch={batch} />}
  </Loaded>
);
