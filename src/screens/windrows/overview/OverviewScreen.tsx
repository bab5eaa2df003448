import {useNavigation} from '@react-navigation/native';
import {ActionButton} from '../../../components/ActionButton';
import {QueryList} from '../../../components/list/QueryList';
import type {EmptyStateProps} from '../../../components/States';
import {useMay} from '../../../context/AccountContext';
import {useToday} from '../../../hooks/useToday';
import {useOverview} from '../../../hooks/windrows';
import {windrowsOn} from '../../../utils/windrowState';
import {EmptyPlaceCard} from './EmptyPlaceCard';
import {RoundCard} from './RoundCard';
import {useGrid} from './useGrid';
import {WarningsLink} from './WarningsLink';
import {WindrowCard} from './WindrowCard';

const useNoPlacesState = (): EmptyStateProps => {
  const navigation = useNavigation();
  return useMay('manageSite')
    ? {
        icon: 'grid-view',
        title: 'No windrow places yet – add one',
        children: (
          <ActionButton
            title="Set up places"
            onPress={() => navigation.navigate('Places')}
          />
        ),
      }
    : {icon: 'grid-view', title: 'Ask your admin to set up places'};
};

export const OverviewScreen = () => {
  const {data: places, error, refetch} = useOverview();
  const {columns, cardWidth} = useGrid();
  const today = useToday();
  const cards = places?.map(item => ({...item, id: item.place.id}));
  const windrows = windrowsOn(places ?? []);
  const largestVolumeM3 = Math.max(
    ...windrows.map(windrow => windrow.volumeM3),
  );
  return (
    <QueryList
      query={{data: cards, error, refetch}}
      columns={columns}
      empty={useNoPlacesState()}
      header={
        <>
          <WarningsLink />
          {windrows.length > 0 && (
            <RoundCard windrows={windrows} today={today} />
          )}
        </>
      }
      renderItem={({place, windrow}) =>
        windrow ? (
          <WindrowCard
            windrow={windrow}
            largestVolumeM3={largestVolumeM3}
            today={today}
            width={cardWidth}
          />
        ) : (
          <EmptyPlaceCard place={place} width={cardWidth} />
        )
      }
    />
  );
};
