import {Loaded} from '../../../components/States';
import {useSite} from '../../../context/AccountContext';
import {useWindrow} from '../../../hooks/windrows';
import type {ScreenProps} from '../../../types/routes';
import {showAlarm, showDone} from '../../../utils/toasts';
import {heatWarnings, type Measured} from './heatWarnings';
import {SetTaker} from './SetTaker';
import {useTapGuard} from './useTapGuard';

export const TakeReadingScreen = ({
  navigation,
  route,
}: ScreenProps<'TakeReading'>) => {
  const query = useWindrow(route.params.windrowId);
  const {overheatC} = useSite();
  const guard = useTapGuard();

  const finish = (measured: Measured) => {
    const [warning] = heatWarnings([measured], overheatC);
    if (warning) {
      showAlarm(warning);
    } else {
      showDone('Reading saved');
    }
    navigation.goBack();
  };

  return (
    <Loaded query={query}>
      {windrow => (
        <SetTaker
          key={windrow.id}
          windrow={windrow}
          guard={guard}
          onSaved={readings => finish({windrow, readings})}
        />
      )}
    </Loaded>
  );
};
