import { Directory, File, Paths } from 'expo-file-system';
import { Share, TurboModuleRegistry } from 'react-native';
import type { SharedFile } from '../types/sharedFile';

async function openSheet(content: { message: string } | { url: string; type: string }): Promise<void> {
  // Importing react-native-share throws where its native module is absent, as in Expo Go.
  if (!TurboModuleRegistry.get('RNShare')) return void (await Share.share(content));
  const { default: sheet } = await import('react-native-share');
  await sheet.open({ ...content, failOnCancel: false });
}

/** False when there is no way to share here. */
export async function shareText(message: string): Promise<boolean> {
  await openSheet({ message });
  return true;
}

const sharedFolder = () => new Directory(Paths.cache, 'exports');

export async function shareFile({ name, type, bytes }: SharedFile): Promise<void> {
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  await openSheet({ url: file.uri, type });
}

/** A shared file must outlive the sheet, since the other app reads it later. */
export function discardSharedFiles(): void {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}
