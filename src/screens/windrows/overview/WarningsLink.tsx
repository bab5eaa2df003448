import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {countLabel} from '../../../../domain/quantities';
import {Glyph} from '../../../components/Glyph';
import {Fill, Row} from '../../../components/Row';
import {Touch} from '../../../components/Touch';
import {Body} from '../../../components/Type';
import {useWarnings} from '../../../hooks/warnings';
import {sizes} from '../../../theme/sizes';
import {usePalette} from '../../../theme/usePalette';

/** Shows only while there are warnings to acknowledge. */
export const WarningsLink = () => {
  const navigation = useNavigation();
  const {data: warnings = [], hasNextPage} = useWarnings();
  const backgroundColor = usePalette().danger;
  if (warnings.length === 0) {
    return null;
  }
  const count = countLabel(warnings.length, 'open warning');
  return (
    <Touch
      onPress={() => navigation.navigate('Warnings')}
      style={[styles.link, {backgroundColor}]}>
      <Row>
        <Glyph name="local-fire-department" colour="onFill" />
        <Fill>
          <Body bold colour="onFill">
            {hasNextPage ? `Over ${count}` : count}
          </Body>
        </Fill>
        <Glyph name="chevron-right" colour="onFill" />
      </Row>
    </Touch>
  );
};

const styles = StyleSheet.create({
  link: {paddingHorizontal: 12, borderRadius: sizes.radius},
});
