import type {PropsWithChildren} from 'react';
import {type LogContent, timeOf} from '../../../domain/log';
import {Glyph, type GlyphName} from '../../components/Glyph';
import {Fill, Row} from '../../components/Row';
import {Body, Detail} from '../../components/Type';
import {momentLabel} from '../../utils/phoneTime';

const kinds: Record<LogContent['kind'], {name: string; icon: GlyphName}> = {
  reading: {name: 'Reading', icon: 'thermostat'},
  turn: {name: 'Turn', icon: 'autorenew'},
  water: {name: 'Water', icon: 'water-drop'},
};

type Props = PropsWithChildren<{content: LogContent; userName: string}>;

/** Who did what, and when. Children stand at the right. */
export const EntryHeading = ({content, userName, children}: Props) => (
  <Row>
    <Glyph name={kinds[content.kind].icon} />
    <Fill accessible>
      <Body bold>{kinds[content.kind].name}</Body>
      <Detail>
        {momentLabel(timeOf(content))} · {userName}
      </Detail>
    </Fill>
    {children}
  </Row>
);
