import {Card} from '@rneui/themed';
import type {PropsWithChildren, ReactNode} from 'react';
import {Fill, Row} from './Row';
import {Heading} from './Type';

type Props = PropsWithChildren<{
  title?: string;
  /** Stands to the right of the title. */ aside?: ReactNode;
}>;

/** A card, with a title if it has one. */
export const Section = ({title, aside, children}: Props) => (
  <Card>
    {title !== undefined && (
      <Row>
        <Fill>
          <Heading role="heading">{title}</Heading>
        </Fill>
        {aside}
      </Row>
    )}
    {children}
  </Card>
);
