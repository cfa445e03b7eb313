import { CHANGE_IMPACTS, IMPACT_LABELS, isEmptyDiff, type LayoutDiff } from '../../diff/change';
import { diffLayouts } from '../../diff/diffLayouts';
import type { ReviewRecord } from '../../model/review';
import type { ExportSource } from '../exportSource';
import {
  escapeMarkdown,
  formatCodeSpan,
  formatHeading,
  formatParagraphs,
  formatTable,
} from '../text/markdownText';
import { joinBlocks } from '../text/plainText';
import { formatIntroduction, formatSpecificationSections } from './generateMarkdownSpecification';
import {
  checkReferences,
  formatReferenceDetails,
  formatReferenceSummary,
  type CheckedReference,
} from './generateReferenceReport';

function formatDiff({ registerChanges, fieldChanges }: LayoutDiff): string[][] {
  const changes = [
    ...registerChanges.map((change) => ({ ...change, subject: 'Register' })),
    ...fieldChanges.flatMap((fieldChange) =>
      fieldChange.changes.map((change) => ({ ...change, subject: formatCodeSpan(fieldChange.field.name) })),
    ),
  ];
  return CHANGE_IMPACTS.flatMap((impact) => {
    const rows = changes
      .filter((change) => change.impact === impact)
      .map(({ subject, label, detail }) => [subject, label, escapeMarkdown(detail)]);
    if (rows.length === 0) return [];
    return [formatHeading(3, IMPACT_LABELS[impact]), formatTable(['Item', 'Change', 'Detail'], rows)];
  });
}

/**
 * Saving a version just before the handoff is common, and comparing with it would hide every change. So the
 * baseline is the newest version that differs, and the text names the identical one.
 */
function formatChanges({ register, earlierVersions }: ExportSource): string[][] {
  const [previousVersion] = earlierVersions;
  if (!previousVersion) return [['There is no earlier version to compare with.']];

  const baseline = earlierVersions.find(({ snapshot }) => !isEmptyDiff(diffLayouts(snapshot, register)));
  const blocks: string[][] = [];
  if (baseline !== previousVersion) {
    blocks.push([escapeMarkdown(`No changes since version “${previousVersion.name}”.`)]);
  }
  if (baseline) {
    blocks.push(
      [escapeMarkdown(`Changes since version “${baseline.name}”:`)],
      ...formatDiff(diffLayouts(baseline.snapshot, register)),
    );
  }
  return blocks;
}

function formatReview(review: ReviewRecord, evidence: CheckedReference[], width: number): string[][] {
  const linkedReferences = evidence.filter(({ reference }) => review.referenceIds.includes(reference.id));
  return [
    formatHeading(3, escapeMarkdown(review.title)),
    formatParagraphs(review.decisions),
    review.checklist
      .filter(({ text }) => text.trim() !== '')
      .map(({ text, done }) => `- [${done ? 'x' : ' '}] ${escapeMarkdown(text)}`),
    linkedReferences.length > 0 ? formatReferenceSummary(linkedReferences, width) : [],
  ];
}

export function generateDesignHandoff(source: ExportSource): string {
  const { register, references, reviews } = source;
  const linkedIds = new Set(reviews.flatMap((review) => review.referenceIds));
  const linkedReferences = references.filter((reference) => linkedIds.has(reference.id));
  const evidence = checkReferences(linkedReferences, register);
  return joinBlocks([
    ...formatIntroduction(source, ': design handoff'),
    formatHeading(2, 'Changes'),
    ...formatChanges(source),
    ...formatSpecificationSections(register),
    formatHeading(2, 'Reviews'),
    reviews.length > 0 ? [] : ['The project has no reviews.'],
    ...reviews.flatMap((review) => formatReview(review, evidence, register.width)),
    evidence.length > 0 ? formatHeading(2, 'Evidence') : [],
    ...formatReferenceDetails(evidence, register),
  ]);
}
