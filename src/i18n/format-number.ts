import { i18n } from './i18n';
import { getNumberFormat } from './intl-formats';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

export function formatNumber(value: number): string {
  return getNumberFormat({ maximumFractionDigits: 1 }).format(value);
}

/** A `fraction` of 0.12 is "12%". */
export function formatPercent(fraction: number): string {
  return getNumberFormat({ style: 'percent' }).format(fraction);
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= GIGABYTE) {
    return i18n.t('common.fileSize.gigabytes', { size: formatNumber(sizeBytes / GIGABYTE) });
  }
  if (sizeBytes >= MEGABYTE) {
    return i18n.t('common.fileSize.megabytes', { size: formatNumber(sizeBytes / MEGABYTE) });
  }
  return i18n.t('common.fileSize.kilobytes', {
    size: formatNumber(Math.ceil(sizeBytes / KILOBYTE)),
  });
}
