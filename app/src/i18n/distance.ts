import { useFormat } from './format';
import { texts, useLanguage } from './language';

/** "250 m", "3.4 km", "120 km" */
export function useDistance(): (metres: number) => string {
  const format = useFormat();
  const { metre } = texts[useLanguage()].road.map;
  return metres => {
    if (metres < 995) return `${Math.max(1, Math.round(metres / 10)) * 10}\u00A0${metre}`;
    return format.km(metres < 10_000 ? Math.round(metres / 100) / 10 : Math.round(metres / 1000));
  };
}
