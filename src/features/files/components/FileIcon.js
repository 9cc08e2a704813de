import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileImage from 'lucide-react-native/icons/file-image';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Music from 'lucide-react-native/icons/music';
import Presentation from 'lucide-react-native/icons/presentation';

import { IconTile } from '../../../components';
import { FileThumbnail } from './FileThumbnail';

const APPEARANCES = [
  { pattern: /^image\//, icon: FileImage, tone: 'violet' },
  { pattern: /^video\//, icon: Film, tone: 'violet' },
  { pattern: /^audio\//, icon: Music, tone: 'sky' },
  { pattern: /pdf/, icon: FileText, tone: 'red' },
  { pattern: /spreadsheet|excel|csv/, icon: FileSpreadsheet, tone: 'green' },
  { pattern: /presentation|powerpoint/, icon: Presentation, tone: 'brand' },
  { pattern: /zip|compressed|rar|tar/, icon: FileArchive, tone: 'amber' },
  { pattern: /^text\/|word|opendocument|rtf/, icon: FileText, tone: 'blue' },
];
const DEFAULT_APPEARANCE = { icon: File, tone: 'grey' };

/** A stored picture's thumbnail, or a tile for the file's type. */
export function FileIcon({ file, size = 40 }) {
  if (file.isImage) {
    return <FileThumbnail file={file} style={{ width: size, height: size, borderRadius: size * 0.3 }} />;
  }
  const { icon, tone } = APPEARANCES.find(({ pattern }) => pattern.test(file.mime)) ?? DEFAULT_APPEARANCE;
  return <IconTile icon={icon} tone={tone} size={size} />;
}
