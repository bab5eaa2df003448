import {ActivityIndicator, StyleSheet} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {BottomBar} from '../../../components/BottomBar';
import {ItemCard} from '../../../components/list/Item';
import {Fill, Row} from '../../../components/Row';
import {CardList} from '../../../components/list/CardList';
import {Sheet} from '../../../components/Sheet';
import {Body, Detail} from '../../../components/Type';
import {useProbeLink} from '../../../context/ProbeContext';
import type {NearbyDevice} from '../../../services/probe/probeSource';
import {sizes} from '../../../theme/sizes';
import {usePalette} from '../../../theme/usePalette';
import {showProblem} from '../../../utils/toasts';

const Searching = () => (
  <Row style={styles.searching}>
    <ActivityIndicator aria-hidden color={usePalette().primaryText} />
    <Fill>
      <Body bold>Searching for devices nearby</Body>
      <Detail>Switch your probe on, then pick it here.</Detail>
    </Fill>
  </Row>
);

export const ProbeSearch = ({found}: {found: NearbyDevice[]}) => {
  const link = useProbeLink();
  return (
    <Sheet title="Pick your probe" onClose={link.cancelSearch}>
      <CardList
        data={found}
        ListHeaderComponent={Searching}
        renderItem={({item}) => (
          <ItemCard
            icon="bluetooth"
            title={item.name}
            onPress={() => link.pick(item)}
          />
        )}
      />
      <BottomBar>
        <ActionButton
          type="outline"
          title="Work without a probe"
          onPress={() => link.forget().then(link.cancelSearch, showProblem)}
        />
      </BottomBar>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  searching: {paddingHorizontal: sizes.padding, paddingVertical: 6},
});
