import {fireEvent, render, screen} from '@testing-library/react-native';
import {PdfView} from '../../src/services/device/PdfView';

jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {CacheDir: '/cache'}, unlink: async () => {}},
}));

const path = '/documents/shelf/IN-2027-0001.pdf';

const showPdf = (onError = jest.fn()) => {
  render(<PdfView path={path} onError={onError} />);
  return screen.UNSAFE_getByType('RNPDFPdfView');
};

test('hands the native view the local file', () => {
  expect(showPdf().props.path).toBe(path);
});

test("turns off the library's trust in every certificate", () => {
  expect(showPdf().props.trustAllCerts).toBe(false);
});

test('reports a file that cannot be read', () => {
  const onError = jest.fn();

  fireEvent(showPdf(onError), 'change', {
    nativeEvent: {message: 'error|Load pdf failed'},
  });

  expect(onError).toHaveBeenCalledTimes(1);
});
