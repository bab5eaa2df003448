import {EmptyState, Loaded} from '../../../components/States';
import {useOverview} from '../../../hooks/windrows';
import type {PlaceState} from '../../../utils/windrowState';
import {RoundSummary} from './RoundSummary';
import {SetTaker} from './SetTaker';
import {useRound} from './useRound';
import {useTapGuard} from './useTapGuard';

const MeasuringRound = ({places}: {places: PlaceState[]}) => {
  const {round, current, addMeasured, skip, returnToSkipped} = useRound(places);
  const guard = useTapGuard();

  if (round.active.length === 0) {
    return (
      <EmptyState
        icon="landscape"
        title="Nothing to measure"
        hint="Build a windrow first."
      />
    );
  }
  if (!current) {
    return (
      <RoundSummary
        round={round}
        guard={guard}
        onReturnToSkipped={returnToSkipped}
      />
    );
  }
  return (
    <SetTaker
      key={current.id}
      windrow={current}
      guard={guard}
      onSaved={readings => addMeasured({windrow: current, readings})}
      round={{
        progress: `${round.active.indexOf(current) + 1} of ${round.active.length}`,
        measured: round.measured,
        onSkip: () => skip(current),
      }}
    />
  );
};

export const MeasuringRoundScreen = () => (
  <Loaded query={useOverview()}>
    {places => <MeasuringRound places={places} />}
  </Loaded>
);
