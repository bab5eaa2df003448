import {Loaded} from '../../../components/States';
import {useLogCare} from '../../../hooks/care';
import {useLastUsed} from '../../../hooks/useLastUsed';
import {useWindrow} from '../../../hooks/windrows';
import type {ScreenProps} from '../../../types/routes';
import {showDone} from '../../../utils/toasts';
import {windrowLabel} from '../../../utils/windrowLabel';
import {WaterForm} from './WaterForm';

export const AddWaterScreen = ({route}: ScreenProps<'AddWater'>) => {
  const query = useWindrow(route.params.windrowId);
  const [source, rememberSource] = useLastUsed('waterSource');
  const logCare = useLogCare();
  if (source === undefined) {
    return null;
  }
  return (
    <Loaded query={query}>
      {windrow => (
        <WaterForm
          title={windrowLabel(windrow)}
          windrow={windrow}
          values={{source}}
          save={async water => {
            await logCare(water, [windrow]);
            await rememberSource(water.source);
            showDone('Water saved');
          }}
        />
      )}
    </Loaded>
  );
};
