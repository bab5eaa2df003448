import {StyleSheet} from 'react-native';
import type {User} from '../../../domain/people';
import {roleLabels} from '../../../domain/roles';
import {Fill, Row} from '../../components/Row';
import {Tag} from '../../components/Tag';
import {Body, Detail, Heading} from '../../components/Type';
import {sizes} from '../../theme/sizes';
import {InitialAvatar} from './InitialAvatar';

type Props = {user: User; large?: boolean};

/** Who someone is, their role, and whether they can sign in. */
export const UserSummary = ({user, large}: Props) => {
  const {name, email, role, active, joined} = user;
  const Name = large ? Heading : Body;
  return (
    <Row style={styles.summary}>
      <InitialAvatar
        name={name}
        size={large ? 60 : 44}
        muted={!active || !joined}
      />
      <Fill>
        <Name bold>{name}</Name>
        {name !== email && <Detail>{email}</Detail>}
        <Row wrap style={styles.tags}>
          <Tag tone={active ? 'info' : 'neutral'} text={roleLabels[role]} />
          {active && !joined && (
            <Tag tone="caution" icon="schedule" text="Invited" />
          )}
          {!active && <Tag tone="error" icon="block" text="Deactivated" />}
        </Row>
      </Fill>
    </Row>
  );
};

const styles = StyleSheet.create({
  summary: {gap: sizes.padding},
  tags: {marginTop: 4},
});
