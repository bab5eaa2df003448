import type {LogContent} from '../../../domain/log';
import {LogContentSummary} from '../../components/LogContentSummary';
import {Tag} from '../../components/Tag';
import {useUser} from '../../context/AccountContext';
import {EntryHeading} from './EntryHeading';

type Props = {content: LogContent; hasFailed: boolean};

/** An entry of the user's own that the server does not have. */
export const UnsentSummary = ({content, hasFailed}: Props) => (
  <>
    <EntryHeading content={content} userName={useUser().name}>
      {hasFailed ? (
        <Tag tone="error" icon="error-outline" text="Failed" />
      ) : (
        <Tag tone="caution" icon="schedule" text="Pending" />
      )}
    </EntryHeading>
    <LogContentSummary content={content} />
  </>
);
