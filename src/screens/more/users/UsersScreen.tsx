import {Glyph} from '../../../components/Glyph';
import {QueryList} from '../../../components/list/QueryList';
import {Fill, Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {Touch} from '../../../components/Touch';
import {useUsers} from '../../../hooks/users';
import type {ScreenProps} from '../../../types/routes';
import {UserSummary} from '../UserSummary';

export const UsersScreen = ({navigation}: ScreenProps<'Users'>) => (
  <QueryList
    query={useUsers()}
    renderItem={user => (
      <Touch onPress={() => navigation.navigate('UserForm', {user})}>
        <Section>
          <Row>
            <Fill>
              <UserSummary user={user} />
            </Fill>
            <Glyph name="chevron-right" colour="secondaryText" />
          </Row>
        </Section>
      </Touch>
    )}
    empty={{
      icon: 'group',
      title: 'No users yet',
      hint: 'Tap Invite user to add the first.',
    }}
    add={{label: 'Invite user', onPress: () => navigation.navigate('UserForm')}}
  />
);
