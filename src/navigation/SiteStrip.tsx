import {useIsFocused} from '@react-navigation/native';
import {useThemeMode} from '@rneui/themed';
import {StatusBar, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Fill, Row} from '../components/Row';
import {Heading} from '../components/Type';
import {UnsentBadge} from '../components/UnsentBadge';
import {useSite} from '../context/AccountContext';
import {sizes} from '../theme/sizes';
import {usePalette} from '../theme/usePalette';

/** Above the tabs: the site's name and the unsent count. */
export const SiteStrip = () => {
  const site = useSite();
  const {card, border} = usePalette();
  const {top, left, right} = useSafeAreaInsets();
  const {mode} = useThemeMode();
  const isFocused = useIsFocused();
  return (
    <Row
      style={[
        styles.strip,
        {backgroundColor: card, borderColor: border},
        {
          paddingTop: top + 4,
          paddingLeft: left + sizes.padding,
          paddingRight: right + 4,
        },
      ]}>
      {isFocused && mode === 'light' && <StatusBar barStyle="dark-content" />}
      <Fill>
        <Heading colour="primaryText" numberOfLines={1}>
          {site.name}
        </Heading>
      </Fill>
      <UnsentBadge />
    </Row>
  );
};

const styles = StyleSheet.create({
  strip: {borderBottomWidth: 1, paddingBottom: 4},
});
