import {Glyph} from './Glyph';
import {Fill, Row} from './Row';
import {Touch} from './Touch';
import {Body, Detail} from './Type';

type Props = {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
};

/** A checkbox whose whole line is the target. */
export const CheckRow = ({label, detail, checked, onChange}: Props) => (
  <Touch
    role="checkbox"
    aria-label={label}
    accessibilityHint={detail}
    aria-checked={checked}
    onPress={() => onChange(!checked)}>
    <Row>
      <Glyph
        name={checked ? 'check-box' : 'check-box-outline-blank'}
        colour={checked ? 'primaryText' : 'secondaryText'}
        size={30}
      />
      <Fill>
        <Body>{label}</Body>
        {detail !== undefined && <Detail>{detail}</Detail>}
      </Fill>
    </Row>
  </Touch>
);
