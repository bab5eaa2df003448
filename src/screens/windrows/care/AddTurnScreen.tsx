import type {Turn} from '../../../../domain/log';
import {Loaded} from '../../../components/States';
import {useLogCare} from '../../../hooks/care';
import {useLastUsed} from '../../../hooks/useLastUsed';
import {useOverview, useWindrow} from '../../../hooks/windrows';
import type {ScreenProps} from '../../../types/routes';
import {showDone} from '../../../utils/toasts';
import {windrowLabel} from '../../../utils/windrowLabel';
import {windrowsOn, type WindrowState} from '../../../utils/windrowState';
import {SharedTurnForm} from './SharedTurnForm';
import {TurnForm} from './TurnForm';

type Props = {
  machine: string;
  save: (turn: Turn, windrows: WindrowState[]) => Promise<void>;
};

const ForOne = ({windrowId, machine, save}: Props & {windrowId: string}) => (
  <Loaded query={useWindrow(windrowId)}>
    {windrow => (
      <TurnForm
        title={windrowLabel(windrow)}
        windrow={windrow}
        values={{machine}}
        save={turn => save(turn, [windrow])}
      />
    )}
  </Loaded>
);

const ForSeveral = (props: Props) => (
  <Loaded query={useOverview()}>
    {places => <SharedTurnForm {...props} windrows={windrowsOn(places)} />}
  </Loaded>
);

export const AddTurnScreen = ({route}: ScreenProps<'AddTurn'>) => {
  const [machine, rememberMachine] = useLastUsed('machine');
  const logCare = useLogCare();

  const save: Props['save'] = async (turn, windrows) => {
    await logCare(turn, windrows);
    await rememberMachine(turn.machine);
    showDone(
      windrows.length > 1
        ? `Turn saved for ${windrows.length} windrows`
        : 'Turn saved',
    );
  };

  if (machine === undefined) {
    return null;
  }
  return route.params ? (
    <ForOne windrowId={route.params.windrowId} machine={machine} save={save} />
  ) : (
    <ForSeveral machine={machine} save={save} />
  );
};
