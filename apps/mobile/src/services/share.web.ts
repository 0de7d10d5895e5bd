import type { SharedFile } from '../types/sharedFile';

export const shareText = async (text: string): Promise<boolean> => {
  try {
    await navigator.share({ text });
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError';
  }
};

const sharedUrls: string[] = [];

export function shareFile({ name, type, bytes }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  sharedUrls.push(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return Promise.resolve();
}

export function discardSharedFiles(): void {
  for (const url of sharedUrls.splice(0)) URL.revokeObjectURL(url);
}
