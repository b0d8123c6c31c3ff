import type { FaqEntry } from '@/api/schema';
import { ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { listCategories } from '@/utils/faq';

import { FaqItem } from './FaqItem';

export function FaqSections({
  entries,
  isExpandedByDefault,
}: Readonly<{ entries: readonly FaqEntry[]; isExpandedByDefault: boolean }>) {
  return listCategories(entries).map((category) => (
    <Section key={category} title={category}>
      <ListGroup>
        {entries
          .filter((entry) => entry.category === category)
          .map((entry) => (
            <FaqItem key={entry.id} entry={entry} isExpandedByDefault={isExpandedByDefault} />
          ))}
      </ListGroup>
    </Section>
  ));
}
