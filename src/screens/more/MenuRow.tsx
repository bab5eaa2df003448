import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Glyph, type GlyphName} from '../../components/Glyph';
import {Fill, Row} from '../../components/Row';
import {Touch} from '../../components/Touch';
import {Body} from '../../components/Type';

type Props = PropsWithChildren<{
  icon: GlyphName;
  title: string;
  onPress: () => void;
}>;

/** Leads to another screen. Children, such as a count, stand before the chevron. */
export const MenuRow = ({icon, title, onPress, children}: Props) => (
  <Touch onPress={onPress}>
    <Row>
      <Glyph name={icon} />
      <Fill>
        <Body>{title}</Body>
      </Fill>
      <View>{children}</View>
      <Glyph name="chevron-right" colour="secondaryText" />
    </Row>
  </Touch>
);
