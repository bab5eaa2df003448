import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../context/DeviceContext';
import {useAction} from '../hooks/useAction';
import {sizes} from '../theme/sizes';
import type {ShelvedFile} from '../types/device';
import {OnlineButton} from './ActionButton';
import {ScrollColumn} from './ScrollScreen';
import {EmptyState} from './States';

type Props = {file: ShelvedFile; downloadAgain: () => Promise<unknown>};

/** A PDF's pages in the room that is left, or a way out if the file cannot be read. */
export const PdfPane = ({file, downloadAgain}: Props) => {
  const {PdfView} = useDevice();
  const [unreadablePath, setUnreadablePath] = useState<string>();
  const retry = useAction(async () => {
    await downloadAgain();
    setUnreadablePath(undefined);
  });

  return file.path === unreadablePath ? (
    <ScrollColumn>
      <EmptyState
        icon="broken-image"
        title="This PDF could not be shown"
        hint="The copy on this phone may be damaged.">
        <OnlineButton title="Download again" icon="download" {...retry} />
      </EmptyState>
    </ScrollColumn>
  ) : (
    <View style={styles.pane}>
      <PdfView
        key={file.path}
        path={file.path}
        onError={() => setUnreadablePath(file.path)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
  },
});
