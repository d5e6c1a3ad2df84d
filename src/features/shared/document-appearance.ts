import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BookUser from 'lucide-react-native/icons/book-user';
import Car from 'lucide-react-native/icons/car';
import CarFront from 'lucide-react-native/icons/car-front';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Droplets from 'lucide-react-native/icons/droplets';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Plane from 'lucide-react-native/icons/plane';
import Plug from 'lucide-react-native/icons/plug';
import Receipt from 'lucide-react-native/icons/receipt';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stamp from 'lucide-react-native/icons/stamp';
import Umbrella from 'lucide-react-native/icons/umbrella';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import Wifi from 'lucide-react-native/icons/wifi';
import Zap from 'lucide-react-native/icons/zap';

import type { Category, Document } from '../../domain/document';
import type { Tone } from '../../ui/theme/tokens';

interface DocumentAppearance {
  icon: LucideIcon;
  tone: Tone;
}

const CATEGORY_APPEARANCES: Record<Category, DocumentAppearance> = {
  bill: { icon: ReceiptText, tone: 'warning' },
  receipt: { icon: Receipt, tone: 'neutral' },
  passport: { icon: BookUser, tone: 'violet' },
  id_card: { icon: IdCard, tone: 'blue' },
  driving_licence: { icon: Car, tone: 'accent' },
  bank_card: { icon: CreditCard, tone: 'blue' },
  insurance: { icon: ShieldCheck, tone: 'accent' },
  contract: { icon: FilePenLine, tone: 'violet' },
  letter: { icon: Mail, tone: 'blue' },
  other: { icon: FileText, tone: 'neutral' },
};

/** A subtype without an entry has the icon of its category. */
const SUBTYPE_ICONS = new Map<string | null, LucideIcon>([
  ['electricity_bill', Zap],
  ['water_bill', Droplets],
  ['gas_bill', Flame],
  ['utility_bill', Plug],
  ['phone_bill', Smartphone],
  ['internet_bill', Wifi],
  ['card_statement', WalletCards],
  ['health_insurance', HeartPulse],
  ['home_insurance', House],
  ['travel_insurance', Plane],
  ['life_insurance', Umbrella],
  ['residence_visa', Stamp],
  ['vehicle_registration', CarFront],
  ['tenancy_contract', KeyRound],
  ['cheque', Banknote],
]);

export function getDocumentAppearance({
  category,
  subtype,
}: Pick<Document, 'category' | 'subtype'>): DocumentAppearance {
  const { icon, tone } = CATEGORY_APPEARANCES[category];
  return { icon: SUBTYPE_ICONS.get(subtype) ?? icon, tone };
}
