import type { Material } from '@pilfer/shared/schemas';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { SolidName } from '@/theme';

/** The four ways in. */
export const KINDS: Record<Material['kind'], { label: string; icon: LucideIcon; solid: SolidName }> = {
  scan: { label: 'Scan pages', icon: ScanLine, solid: 'violet' },
  pdf: { label: 'Import PDF', icon: FileText, solid: 'rose' },
  photo: { label: 'Import photos', icon: ImageIcon, solid: 'sky' },
  text: { label: 'Paste text', icon: ClipboardPaste, solid: 'emerald' },
};
