import type { CardTile } from '@pfa/core/contracts/cards';
import type { PropsWithChildren } from 'react';
import { AppText, Column, IconCircle, Row } from '../../components/common';

export function CardIdentity({ card, children }: PropsWithChildren<{ card: CardTile }>) {
  return (
    <Row gap="ms">
      <IconCircle icon="card" tone="transfer" />
      <Column grow gap="none">
        <AppText weight="bold">{card.name}</AppText>
        <AppText variant="caption" color="muted">
          {card.institutionName}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}
