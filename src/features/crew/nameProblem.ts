import { t } from '../../i18n/translate';
import { nameFits } from '../../lib/voyage/names';
import { MAX_NAME_LENGTH } from '../../lib/voyage/voyage';

export function nameProblem(names: string[]): string | undefined {
  if (!names[0]) return t('crew.nameMissing');
  const long = names.find((name) => !nameFits(name));
  return long && t('crew.nameTooLong', { start: [...long].slice(0, 12).join(''), most: MAX_NAME_LENGTH });
}
