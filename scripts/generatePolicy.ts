import { updateGeneratedFile } from './generatedFile';
import { PRIVACY_POLICY, type PolicySection } from '../src/translations/en/privacyPolicy';

function formatSection({ title, items = [], paragraphs }: PolicySection): string[] {
  const list = items.map(item => `- **${item.title}.** ${item.description}`).join('\n');
  return [`## ${title}`, list, ...paragraphs];
}

const blocks = [
  '<!-- Generated from src/translations/en/privacyPolicy.ts by `npm run generate:policy`. -->',
  `# ${PRIVACY_POLICY.title}`,
  PRIVACY_POLICY.summary,
  ...PRIVACY_POLICY.sections.flatMap(formatSection),
  PRIVACY_POLICY.revisionNote,
];

void updateGeneratedFile('privacy-policy.md', blocks.join('\n\n'), 'generate:policy');
