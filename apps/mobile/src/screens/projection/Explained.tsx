import type { PropsWithChildren } from 'react';
import { AppText, Card, Column } from '../../components/common';
import { keepTogether } from '../../utils/wording';

/** A card whose title comes with a sentence on what it holds. */
export function Explained({ title, text, children }: PropsWithChildren<{ title: string; text: string }>) {
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        <AppText variant="label" color="muted">
          {keepTogether(text)}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}
