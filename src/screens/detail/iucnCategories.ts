import { colors } from '@/theme';
import type { IucnCategory } from '@/types/species';

export const IUCN_DISPLAY: Record<IucnCategory, { name: string; colorHex: string }> = {
  LC: { name: 'Least Concern', colorHex: colors.success },
  NT: { name: 'Near Threatened', colorHex: colors.caution },
  VU: { name: 'Vulnerable', colorHex: colors.warning },
  EN: { name: 'Endangered', colorHex: colors.danger },
  CR: { name: 'Critically Endangered', colorHex: colors.destructive },
  EW: { name: 'Extinct in the Wild', colorHex: colors.textBody },
  EX: { name: 'Extinct', colorHex: colors.textBody },
  DD: { name: 'Data Deficient', colorHex: colors.textSecondary },
  NE: { name: 'Not Evaluated', colorHex: colors.textSecondary },
};

/** In order of rising risk. DD and NE are not positions on this scale. */
export const IUCN_RISK_SCALE: IucnCategory[] = ['LC', 'NT', 'VU', 'EN', 'CR', 'EW', 'EX'];
