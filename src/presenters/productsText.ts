import { t } from 'i18next';

import type { ChildProfile } from '@/domain/children/childProfile';
import type { SuspectedFood } from '@/domain/diary/suspectedFoods';
import {
  findRecentChange,
  getPackCheckedInstant,
  type ProductDetails,
} from '@/domain/products/productState';
import { checkFamily } from '@/domain/scanner/checkFamily';
import { readCurrentLabels } from '@/domain/scanner/readScan';

import type { DateFormatter } from './dateFormatter';
import { formatChildNames, joinDetails } from './formatters';
import { formatFamilyFindings, formatProductName, formatSourceHosts } from './scannerText';

interface ShareContext {
  profiles: ChildProfile[];
  suspects: SuspectedFood[];
  dates: DateFormatter;
  now: Date;
}

export function formatPackChecked(details: ProductDetails, dates: DateFormatter): string {
  const instant = getPackCheckedInstant(details);
  return instant
    ? t('products.packChecked', { date: dates.formatDate(instant) })
    : t('products.packNeverChecked');
}

function formatSharedProduct(
  details: ProductDetails,
  { profiles, suspects, dates, now }: ShareContext
): string {
  const { product, records, hasUnreadableRecords } = details;
  const change = findRecentChange(details, now);
  const childResults = checkFamily(
    readCurrentLabels(records, hasUnreadableRecords),
    profiles,
    suspects
  );
  const lines = [
    ...formatFamilyFindings(childResults, dates).map(finding => finding.text),
    change && t('products.share.changed', { date: dates.formatDate(change.seenAt) }),
    formatPackChecked(details, dates),
    product.note && t('products.share.note', { note: product.note.replace(/\s+/g, ' ') }),
  ];
  const title = joinDetails(formatProductName(product), product.brand);
  return [title, ...lines.filter(Boolean).map(line => `• ${line}`)].join('\n');
}

/** Returns the text of Our foods for a message, with every product's warnings. */
export function formatSharedProducts(products: ProductDetails[], context: ShareContext): string {
  const { profiles, dates, now } = context;
  const incompleteProfiles = profiles.filter(profile => profile.isAllergyListIncomplete);
  const hosts = formatSourceHosts(products.flatMap(({ records }) => records));
  const paragraphs = [
    t('products.share.title', {
      names: formatChildNames(profiles),
      date: dates.formatDate(now.toISOString()),
    }),
    t('scanner.result.advice'),
    incompleteProfiles.length > 0 &&
      t('products.share.incomplete', { names: formatChildNames(incompleteProfiles) }),
    ...products.map(details => formatSharedProduct(details, context)),
    hosts && t('products.share.source', { hosts }),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
