import {View} from 'react-native';
import type {LogContent} from '../../domain/log';
import {ReadingsTable} from './ReadingsTable';
import {Body, Detail} from './Type';

/** An entry's values. Its kind, time and author are for the caller to show. */
export const LogContentSummary = ({content}: {content: LogContent}) => {
  switch (content.kind) {
    case 'reading':
      return <ReadingsTable readings={content.readings} />;
    case 'water':
      return (
        <View>
          <Body bold>{content.litres} L</Body>
          <Detail>{content.source}</Detail>
        </View>
      );
    case 'turn':
      return content.machine || content.note ? (
        <View>
          {content.machine !== null && <Body>{content.machine}</Body>}
          {content.note !== null && <Detail>{content.note}</Detail>}
        </View>
      ) : null;
  }
};
