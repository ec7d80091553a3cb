import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

interface TextFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  content: string;
}

export interface ShareService {
  /** Opens the share sheet with a UTF-8 file. It also resolves when the user dismisses the sheet. */
  shareTextFile(file: TextFile): Promise<void>;
}

const IOS_TYPE_IDENTIFIERS: Record<TextFile['mimeType'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

export const deviceShare: ShareService = {
  async shareTextFile({ name, mimeType, content }) {
    // The file stays in the cache: on Android, the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    // Bytes, because the conversion to a native string may drop a leading byte order mark.
    file.write(new TextEncoder().encode(content));
    await shareAsync(file.uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] });
  },
};
