import { groupBy } from '@pfa/core/collections';
import type { ReadOnlyProof } from '@pfa/core/contracts/consents';
import { capitalise, joinList } from '@pfa/core/text';
import { AppText, Button, Card, Column, RuledRows } from '../../components/common';
import { space } from '../../constants/theme';
import { momentOf } from '../../utils/dates';

interface Props extends Pick<ReadOnlyProof, 'reads' | 'keptDays'> {
  more?: { onPress: () => unknown; busy: boolean };
}

export function ReadLog({ reads, keptDays, more }: Props) {
  // One sync makes many calls within a minute, and reads best as one entry.
  const visits = groupBy(reads, ({ at, institutionName }) => `${momentOf(at)} · ${institutionName}`);

  return (
    <Card title="O que lemos e quando">
      <AppText variant="label" color="muted">
        {reads.length > 0
          ? `Cada leitura fica registrada por ${keptDays} dias.`
          : `Nenhuma leitura nos últimos ${keptDays} dias.`}
      </AppText>
      <RuledRows>
        {[...visits].map(([heading, visit]) => (
          <Column key={heading} gap="xs" style={{ paddingVertical: space.sm }}>
            <AppText variant="label" weight="medium">
              {capitalise(heading)}
            </AppText>
            <AppText variant="label" color="muted">
              {capitalise(joinList([...new Set(visit.map(({ what }) => what))]))}
            </AppText>
          </Column>
        ))}
      </RuledRows>
      {more && <Button label="Ver leituras anteriores" variant="tinted" small {...more} />}
    </Card>
  );
}
