import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '../../types/device';

const fitWidth = 0;

export const PdfView = ({path, onError}: PdfViewProps) => (
  <Pdf
    source={{uri: `file://${path}`}}
    fitPolicy={fitWidth}
    trustAllCerts={false}
    onError={onError}
    style={styles.pages}
  />
);

const styles = StyleSheet.create({
  // The library's own background stays light grey in dark mode.
  pages: {flex: 1, backgroundColor: 'transparent'},
});
