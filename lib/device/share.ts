import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

interface TextFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  content: string;
}

export interface ShareService {
  /** Opens the share sheet with a UTF-8 file. */
  shareTextFile(file: TextFile): Promise<void>;
}

const IOS_TYPE_IDENTIFIERS: Record<TextFile['mimeType'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

export const deviceShare: ShareService = {
  async shareTextFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] });
  },
};
