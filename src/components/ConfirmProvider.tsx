import {Overlay} from '@rneui/themed';
import {type PropsWithChildren, useCallback, useState} from 'react';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import {
  type Confirm,
  ConfirmContext,
  type Question,
} from '../context/ConfirmContext';
import {sizes} from '../theme/sizes';
import {ActionButton} from './ActionButton';
import {Banner} from './Banner';
import {Fact} from './Fact';
import {Columns} from './Row';
import {Body, Heading} from './Type';

type OpenQuestion = Question & {answer: (agreed: boolean) => void};

const ConfirmDialog = ({question}: {question: OpenQuestion}) => {
  const {
    title,
    facts = [],
    message,
    caution,
    cancelLabel = 'Cancel',
    answer,
  } = question;
  return (
    <Overlay
      isVisible
      onBackdropPress={() => answer(false)}
      overlayStyle={styles.dialog}>
      <Heading role="heading" style={styles.title}>
        {title}
      </Heading>
      <ScrollView
        style={styles.scroller}
        contentContainerStyle={styles.content}>
        <Body>{message}</Body>
        {caution !== undefined && <Banner tone="caution" text={caution} />}
        {facts.map(([label, value]) => (
          <Fact key={label} label={label} value={value} />
        ))}
      </ScrollView>
      <Columns>
        <ActionButton
          type="outline"
          title={cancelLabel}
          onPress={() => answer(false)}
        />
        <ActionButton
          title={question.confirmLabel}
          destructive={question.destructive}
          onPress={() => answer(true)}
        />
      </Columns>
    </Overlay>
  );
};

export const ConfirmProvider = ({children}: PropsWithChildren) => {
  const [open, setOpen] = useState<OpenQuestion>();
  const confirm = useCallback<Confirm>(
    question =>
      new Promise<boolean>(answer => {
        Keyboard.dismiss();
        setOpen({...question, answer});
      }).finally(() => setOpen(undefined)),
    [],
  );
  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && <ConfirmDialog question={open} />}
    </ConfirmContext>
  );
};

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 440,
    maxHeight: '85%',
    padding: 20,
    gap: sizes.padding,
  },
  title: {flexShrink: 0},
  scroller: {flexGrow: 0},
  content: {gap: sizes.gap},
});
