import type { LocalDate } from '@stepwell/domain/core/dates';
import type { SourceCredit } from '@stepwell/domain/catalogue/credit';

export function openGovernmentCredit(name: string, publisher: string, dated: LocalDate | null): SourceCredit {
  return { name, publisher, terms: 'Open Government Licence v3.0', dated };
}
