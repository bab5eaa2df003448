import {type TextStyle, View} from 'react-native';
import type {LogContent} from '../../domain/log';
import {ReadingsTable} from './ReadingsTable';
import {Body, Detail} from './Type';

type Props = {content: LogContent; valueStyle?: TextStyle};

/** An entry's values. Its kind, time and author are for the caller to show. */
export const LogContentSummary = ({content, valueStyle}: Props) => {
  switch (content.kind) {
    case 'reading':
      return (
        <ReadingsTable readings={content.readings} valueStyle={valueStyle} />
      );
    case 'water':
      return (
        <View>
          <Body style={valueStyle} bold>
            {content.litres} L
          </Body>
          <Detail style={valueStyle}>{content.source}</Detail>
        </View>
      );
    case 'turn':
      return content.machine || content.note ? (
        <View>
          {content.machine !== null && (
            <Body style={valueStyle}>{content.machine}</Body>
          )}
          {content.note !== null && (
            <Detail style={valueStyle}>{content.note}</Detail>
          )}
        </View>
      ) : null;
  }
};
