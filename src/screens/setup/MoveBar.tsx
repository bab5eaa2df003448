import type {Place} from '../../../domain/places';
import {ActionButton, OnlineButton} from '../../components/ActionButton';
import {BottomBar} from '../../components/BottomBar';
import {Columns, Fill, Row} from '../../components/Row';
import {Body, Detail} from '../../components/Type';
import {useMovePlace} from '../../hooks/places';

type Props = {place: Place; among: Place[]; onClose: () => void};

/** Buttons in the row would move away with it, and a second tap would hit its neighbour. These stay put. */
export const MoveBar = ({place, among, onClose}: Props) => {
  const movePlace = useMovePlace();
  const index = among.indexOf(place);
  const above = among[index - 1];
  const below = among[index + 1];
  return (
    <BottomBar>
      <Row>
        <Fill>
          <Body bold>Moving {place.name}</Body>
          <Detail aria-live="polite">
            {index + 1} of {among.length}
            {above && `, after ${above.name}`}
          </Detail>
        </Fill>
        <ActionButton
          type="clear"
          icon="check"
          title="Finish"
          onPress={onClose}
        />
      </Row>
      <Columns>
        <OnlineButton
          title="Up"
          icon="arrow-upward"
          disabled={!above}
          onPress={() => movePlace(place.id, -1)}
        />
        <OnlineButton
          title="Down"
          icon="arrow-downward"
          disabled={!below}
          onPress={() => movePlace(place.id, 1)}
        />
      </Columns>
    </BottomBar>
  );
};
