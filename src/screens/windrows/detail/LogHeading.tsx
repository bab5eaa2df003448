import type {Windrow} from '../../../../domain/windrows';
import {OnlineButton} from '../../../components/ActionButton';
import {ListHeading} from '../../../components/list/ListHeading';
import {useShareLog} from '../../../hooks/log';
import {useAction} from '../../../hooks/useAction';

export const LogHeading = ({windrow}: {windrow: Windrow}) => {
  const share = useAction(useShareLog(windrow));
  return (
    <ListHeading title="Log">
      <OnlineButton
        type="clear"
        title="Share log as CSV"
        icon="share"
        {...share}
      />
    </ListHeading>
  );
};
