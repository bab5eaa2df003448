import {DocumentsScreen} from '../screens/documents/archive/DocumentsScreen';
import {DocumentPreviewScreen} from '../screens/documents/preview/DocumentPreviewScreen';
import {VoidDocumentScreen} from '../screens/documents/voiding/VoidDocumentScreen';
import {Stack} from './stack';

export const documentScreens = (
  <Stack.Group>
    <Stack.Screen name="Documents" component={DocumentsScreen} />
    <Stack.Screen
      name="DocumentPreview"
      component={DocumentPreviewScreen}
      options={{title: 'Document'}}
    />
    <Stack.Screen
      name="VoidDocument"
      component={VoidDocumentScreen}
      options={{title: 'Void document'}}
    />
  </Stack.Group>
);
