import {StyleSheet, TextInput} from 'react-native';
import {maxLength} from '../../../domain/fields';
import {sizes} from '../../theme/sizes';
import {usePalette} from '../../theme/usePalette';
import {Glyph} from '../Glyph';
import {IconButton} from '../IconButton';
import {Row} from '../Row';

type Props = {label: string; value: string; onChange: (text: string) => void};

export const SearchBox = ({label, value, onChange}: Props) => {
  const {card, border, text, secondaryText} = usePalette();
  return (
    <Row style={[styles.box, {backgroundColor: card, borderColor: border}]}>
      <Glyph name="search" colour="secondaryText" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={secondaryText}
        value={value}
        onChangeText={onChange}
        maxLength={maxLength.name}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, {color: text}]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          colour="secondaryText"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  box: {borderWidth: 1, borderRadius: sizes.radius, paddingLeft: 12},
  input: {flex: 1, minWidth: 0, minHeight: sizes.target, fontSize: 16},
});
