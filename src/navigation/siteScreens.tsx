import {ContactFormScreen} from '../screens/more/contacts/ContactFormScreen';
import {ContactsScreen} from '../screens/more/contacts/ContactsScreen';
import {MaterialTypeFormScreen} from '../screens/more/materialTypes/MaterialTypeFormScreen';
import {MaterialTypesScreen} from '../screens/more/materialTypes/MaterialTypesScreen';
import {UserFormScreen} from '../screens/more/users/UserFormScreen';
import {UsersScreen} from '../screens/more/users/UsersScreen';
import {PlaceFormScreen} from '../screens/setup/PlaceFormScreen';
import {PlacesScreen} from '../screens/setup/PlacesScreen';
import {SiteSettingsScreen} from '../screens/setup/SiteSettingsScreen';
import {Stack} from './stack';

const contactTitles = {supplier: 'Suppliers', customer: 'Customers'};

export const siteScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Places"
      component={PlacesScreen}
      options={{title: 'Windrow places'}}
    />
    <Stack.Screen
      name="PlaceForm"
      component={PlaceFormScreen}
      options={({route}) => ({
        title: route.params ? 'Edit place' : 'New place',
      })}
    />
    <Stack.Screen
      name="Contacts"
      component={ContactsScreen}
      options={({route}) => ({title: contactTitles[route.params.kind]})}
    />
    <Stack.Screen
      name="ContactForm"
      component={ContactFormScreen}
      options={({route: {params}}) => ({
        title: `${params.contact ? 'Edit' : 'New'} ${params.kind}`,
      })}
    />
    <Stack.Screen
      name="MaterialTypes"
      component={MaterialTypesScreen}
      options={{title: 'Material types'}}
    />
    <Stack.Screen
      name="MaterialTypeForm"
      component={MaterialTypeFormScreen}
      options={({route}) => ({
        title: route.params ? 'Edit material type' : 'New material type',
      })}
    />
    <Stack.Screen
      name="Users"
      component={UsersScreen}
      options={{title: 'Users'}}
    />
    <Stack.Screen
      name="UserForm"
      component={UserFormScreen}
      options={({route}) => ({
        title: route.params ? 'Edit user' : 'Invite user',
      })}
    />
    <Stack.Screen
      name="SiteSettings"
      component={SiteSettingsScreen}
      options={{title: 'Site settings'}}
    />
  </Stack.Group>
);
