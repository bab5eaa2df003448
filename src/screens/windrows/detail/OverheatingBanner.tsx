import {positionLabels} from '../../../../domain/log';
import type {Windrow} from '../../../../domain/windrows';
import {OnlineButton} from '../../../components/ActionButton';
import {Banner} from '../../../components/Banner';
import {Detail} from '../../../components/Type';
import {useAction} from '../../../hooks/useAction';
import {useAcknowledge} from '../../../hooks/warnings';
import {measuredLabel} from '../../../utils/measuredLabel';
import {latestPeak} from '../windrowFacts';

const AcknowledgeButton = ({warningId}: {warningId: string}) => {
  const acknowledge = useAcknowledge();
  const action = useAction(() => acknowledge(warningId));
  return (
    <OnlineButton destructive title="Acknowledge" icon="check" {...action} />
  );
};

export const OverheatingBanner = ({windrow}: {windrow: Windrow}) => {
  const peak = latestPeak(windrow);
  if (!windrow.overheating || !peak) {
    return null;
  }
  const position = positionLabels[peak.position].toLowerCase();
  return (
    <Banner
      tone="error"
      icon="local-fire-department"
      text={`Overheating: ${measuredLabel('tempC', peak.tempC)} at the ${position}`}>
      {windrow.warningId ? (
        <AcknowledgeButton warningId={windrow.warningId} />
      ) : (
        <Detail colour="errorText">
          The others are warned once this reading has been sent.
        </Detail>
      )}
    </Banner>
  );
};
