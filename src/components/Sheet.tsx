import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, Modal, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '../theme/usePalette';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Heading} from './Type';

type Props = PropsWithChildren<{title: string; onClose: () => void}>;

/** Covers a form while one of its values is picked. It is open for as long as it is mounted. */
export const Sheet = ({title, onClose, children}: Props) => {
  const {primary, background} = usePalette();
  const {top, left} = useSafeAreaInsets();
  return (
    <Modal
      animationType="fade"
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.sheet, {backgroundColor: background}]}>
        <Row
          style={[
            styles.header,
            {
              backgroundColor: primary,
              paddingTop: top + 4,
              paddingLeft: left + 4,
            },
          ]}>
          <IconButton
            icon="close"
            label="Close"
            colour="onFill"
            onPress={onClose}
          />
          <Heading role="heading" colour="onFill">
            {title}
          </Heading>
        </Row>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({sheet: {flex: 1}, header: {padding: 4}});
