import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import FileType from 'lucide-react-native/icons/file-type';
import Globe from 'lucide-react-native/icons/globe';
import Image from 'lucide-react-native/icons/image';
import type { SourceType } from '../lib/db/schema';
import type { Hue } from '../theme/tokens';

/** How each kind of source is named and drawn, on Import and in the Library. */
export const SOURCES: Record<
  SourceType,
  { label: string; hint: string; icon: LucideIcon; hue: Hue }
> = {
  scan: { label: 'Scan', hint: 'Photograph printed pages', icon: Camera, hue: 'violet' },
  pdf: { label: 'PDF', hint: 'Slides, papers and books', icon: FileText, hue: 'rose' },
  image: { label: 'Image', hint: 'Photos and screenshots', icon: Image, hue: 'amber' },
  file: { label: 'File', hint: 'Notes as .txt or .md', icon: FileType, hue: 'emerald' },
  url: { label: 'Web address', hint: 'The readable text of a page', icon: Globe, hue: 'sky' },
};
