import type {ReactNode} from 'react';
import {ActionButton} from '../../../components/ActionButton';
import {Banner} from '../../../components/Banner';
import {ScrollColumn} from '../../../components/ScrollScreen';
import {Loaded} from '../../../components/States';
import {type SlipType, useNextSlip} from '../../../hooks/nextSlip';
import {useAction} from '../../../hooks/useAction';
import {useStack} from '../../../hooks/useStack';
import {DocumentCard} from '../DocumentCard';

export type SlipToIssue = {
  id: string;
  /** Awaited before the request is sent. */
  hold: () => Promise<void>;
  open: () => void;
};

type Props = {type: SlipType; children: (slip: SlipToIssue) => ReactNode};

const subjects: Record<SlipType, string> = {
  intakeSlip: 'intake',
  deliverySlip: 'delivery',
};

/** Stands before a form that uses a number. If the last save got through unseen, it shows that slip first. */
export const NewSlip = ({type, children}: Props) => {
  const navigation = useStack();
  const {query, hold, release} = useNextSlip(type);
  const startAnother = useAction(() => release().then(() => query.refetch()));

  const open = (documentId: string) => {
    // If this fails, the slip is only shown once more.
    release().catch(() => {});
    navigation.replace('DocumentPreview', {documentId, justIssued: true});
  };

  return (
    <Loaded query={query}>
      {({id, issued}) =>
        issued ? (
          <ScrollColumn>
            <Banner
              tone="caution"
              text={`Your last ${subjects[type]} was saved. Do not enter it again.`}
            />
            <DocumentCard document={issued} isVoid={issued.voided !== null} />
            <ActionButton
              title="Open slip"
              icon="description"
              onPress={() => open(id)}
            />
            <ActionButton
              type="outline"
              title={`Another ${subjects[type]}`}
              icon="add"
              {...startAnother}
            />
          </ScrollColumn>
        ) : (
          children({id, hold: () => hold(id), open: () => open(id)})
        )
      }
    </Loaded>
  );
};
