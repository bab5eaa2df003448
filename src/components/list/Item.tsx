import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {Glyph, type GlyphName} from '../Glyph';
import {Fill, Row} from '../Row';
import {Section} from '../Section';
import {Touch} from '../Touch';
import {Body, Detail, Heading} from '../Type';

export type ItemProps = PropsWithChildren<{
  title: string;
  detail?: string;
  /** The quantity at the right. */
  figure?: string;
  icon?: GlyphName;
  onPress?: () => void;
}>;

/** Children, such as tags, stand under the detail line. */
const Content = ({
  title,
  detail,
  figure,
  icon,
  onPress,
  children,
}: ItemProps) => (
  <Row>
    {icon && <Glyph name={icon} />}
    <Fill>
      <Body bold>{title}</Body>
      {detail ? <Detail>{detail}</Detail> : null}
      {children}
    </Fill>
    {figure !== undefined && <Heading style={styles.figure}>{figure}</Heading>}
    {onPress && <Glyph name="chevron-right" colour="secondaryText" />}
  </Row>
);

const Tappable = ({
  onPress,
  children,
}: Pick<ItemProps, 'onPress' | 'children'>) =>
  onPress ? <Touch onPress={onPress}>{children}</Touch> : children;

/** A line within a card. */
export const ItemRow = (props: ItemProps) => (
  <Tappable onPress={props.onPress}>
    <Content {...props} />
  </Tappable>
);

/** A list's row, as a card of its own. */
export const ItemCard = (props: ItemProps) => (
  <Tappable onPress={props.onPress}>
    <Section>
      <Content {...props} />
    </Section>
  </Tappable>
);

const styles = StyleSheet.create({
  figure: {maxWidth: '40%', textAlign: 'right'},
});
