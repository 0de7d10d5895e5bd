import { Share, TurboModuleRegistry } from 'react-native';
import sheet from 'react-native-share';
import { shareFile, shareText } from './share';

jest.mock('react-native-share', () => ({ __esModule: true, default: { open: jest.fn() } }));

const mockWrite = jest.fn();
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((...parts) => ({ uri: parts.join('/') })),
  File: jest.fn((folder, name) => ({ uri: `${folder.uri}/${name}`, create() {}, write: mockWrite })),
}));

const withNativeSheet = (isPresent: boolean) =>
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(isPresent ? {} : null);

test('text goes to the share sheet, and cancelling is no error', async () => {
  withNativeSheet(true);
  await shareText('ABCD2345');
  expect(sheet.open).toHaveBeenLastCalledWith({ message: 'ABCD2345', failOnCancel: false });
});

test('without the native module, React Native’s own sheet is used', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  withNativeSheet(false);
  await shareText('ABCD2345');
  expect(share).toHaveBeenCalledWith({ message: 'ABCD2345' });
});

test('an export is shared as a file, byte for byte', async () => {
  const bytes = new Uint8Array([0xef, 0xbb, 0xbf, 0x41]);
  withNativeSheet(true);
  await shareFile({ name: 'transacoes.csv', type: 'text/csv', bytes: bytes.buffer });
  expect(mockWrite).toHaveBeenCalledWith(bytes);
  expect(sheet.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/exports/transacoes.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
