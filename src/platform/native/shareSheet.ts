import Share from 'react-native-share';
import type { ShareSheet } from '../services/shareSheet';

// Hermes has both, but React Native's types do not declare them.
declare const btoa: (binaryText: string) => string;
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

async function shareFile(url: string, type: string, filename: string): Promise<void> {
  // Internal storage needs no permission on Android.
  await Share.open({ url, type, filename, failOnCancel: false, useInternalStorage: true });
}

export const nativeShareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  shareImage: ({ dataUri, fileName }) => shareFile(dataUri, 'image/png', fileName),
  shareJsonFile({ content, fileName }) {
    const bytes = new TextEncoder().encode(JSON.stringify(content, null, 2));
    const base64 = btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
    return shareFile(`data:application/json;base64,${base64}`, 'application/json', fileName);
  },
};
