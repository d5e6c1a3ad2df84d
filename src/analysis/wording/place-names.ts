import { foldText } from '../../domain/fold-text';
import type { LocalizedText } from '../../domain/trilingual';

const PLACE_NAMES: LocalizedText[] = [
  { en: 'Abu Dhabi', ar: 'أبوظبي', fa: 'ابوظبی' },
  { en: 'Dubai', ar: 'دبي', fa: 'دبی' },
  { en: 'Sharjah', ar: 'الشارقة', fa: 'شارجه' },
  { en: 'Ajman', ar: 'عجمان', fa: 'عجمان' },
  { en: 'Al Ain', ar: 'العين', fa: 'العین' },
  { en: 'Fujairah', ar: 'الفجيرة', fa: 'فجیره' },
  { en: 'Ras Al Khaimah', ar: 'رأس الخيمة', fa: 'رأس‌الخیمه' },
  { en: 'Umm Al Quwain', ar: 'أم القيوين', fa: 'ام‌القیوین' },
  { en: 'Riyadh', ar: 'الرياض', fa: 'ریاض' },
  { en: 'Jeddah', ar: 'جدة', fa: 'جده' },
  { en: 'Dammam', ar: 'الدمام', fa: 'دمام' },
  { en: 'Makkah', ar: 'مكة المكرمة', fa: 'مکه' },
  { en: 'Madinah', ar: 'المدينة المنورة', fa: 'مدینه' },
  { en: 'Doha', ar: 'الدوحة', fa: 'دوحه' },
  { en: 'Kuwait', ar: 'الكويت', fa: 'کویت' },
  { en: 'Manama', ar: 'المنامة', fa: 'منامه' },
  { en: 'Muscat', ar: 'مسقط', fa: 'مسقط' },
  { en: 'Salalah', ar: 'صلالة', fa: 'صلاله' },
  { en: 'Tehran', ar: 'طهران', fa: 'تهران' },
  { en: 'Mashhad', ar: 'مشهد', fa: 'مشهد' },
  { en: 'Isfahan', ar: 'أصفهان', fa: 'اصفهان' },
  { en: 'Shiraz', ar: 'شيراز', fa: 'شیراز' },
  { en: 'Tabriz', ar: 'تبريز', fa: 'تبریز' },
  { en: 'Karaj', ar: 'كرج', fa: 'کرج' },
  { en: 'Ahvaz', ar: 'الأهواز', fa: 'اهواز' },
];

function getPlaceKey(name: string): string {
  return foldText(name).replace(/[ .-]/g, '');
}

const placesByKey = new Map(
  PLACE_NAMES.flatMap((place) => Object.values(place).map((name) => [getPlaceKey(name), place] as const)),
);

export function translatePlaceName(name: string): LocalizedText | undefined {
  return placesByKey.get(getPlaceKey(name));
}
