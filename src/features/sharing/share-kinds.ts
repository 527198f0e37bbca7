import Hash from 'lucide-react-native/icons/hash';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';

import type { IconComponent } from '@/components/icon';

import type { Share } from './own-shares';

export const SHARE_KINDS: Record<Share['kind'], { label: string; icon: IconComponent }> = {
  link: { label: 'Link', icon: Link },
  code: { label: 'Code', icon: Hash },
  email: { label: 'E-mail', icon: Mail },
};
