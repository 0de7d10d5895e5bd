import type { Institution } from '@pfa/core/contracts/consents';
import { LIMITS } from '@pfa/core/inputs';
import { foldText } from '@pfa/core/text';
import { useState } from 'react';
import { AppText, Card, Column, EmptyView, MenuRow, QueryView, RuledRows } from '../../components/common';
import { TextField } from '../../components/forms';
import { space } from '../../constants/theme';
import { useInstitutions } from '../../hooks/useConsents';
import { DemoNote } from './DemoNote';

/** The real directory lists hundreds of brands. */
const MAX_SHOWN = 40;

function offerOf({ offers: { accounts, cards } }: Institution): string {
  if (accounts && cards) return 'Contas e cartões';
  return accounts ? 'Contas' : 'Cartões';
}

function Matches({
  matches,
  onPick,
}: {
  matches: Institution[];
  onPick: (institution: Institution) => void;
}) {
  if (matches.length === 0) {
    return (
      <EmptyView
        icon="search"
        tone="neutral"
        title="Nenhuma instituição encontrada"
        text="Confira o nome. Só aparecem as que participam do Open Finance."
      />
    );
  }
  return (
    <>
      <Card style={{ paddingVertical: space.xs }}>
        <RuledRows>
          {matches.slice(0, MAX_SHOWN).map((institution) => (
            <MenuRow
              key={institution.id}
              icon="business"
              title={institution.name}
              subtitle={offerOf(institution)}
              onPress={() => onPick(institution)}
            />
          ))}
        </RuledRows>
      </Card>
      {matches.length > MAX_SHOWN && (
        <AppText variant="label" color="muted" align="center">
          Use a busca para ver as outras instituições.
        </AppText>
      )}
    </>
  );
}

export function InstitutionPicker({ onPick }: { onPick: (institution: Institution) => void }) {
  const institutions = useInstitutions();
  const [search, setSearch] = useState('');
  const words = foldText(search).split(' ');
  const isMatch = ({ name }: Institution) => words.every((word) => foldText(name).includes(word));

  return (
    <>
      <Column gap="xs">
        <AppText variant="title" role="heading">
          Qual é o seu banco?
        </AppText>
        <AppText variant="label" color="muted">
          Você autoriza no próprio banco, pelo Open Finance. Nunca pedimos a senha dele.
        </AppText>
      </Column>
      <DemoNote />
      <TextField
        label="Buscar instituição"
        hideLabel
        placeholder="Buscar instituição"
        icon="search"
        inputMode="search"
        autoCorrect={false}
        maxLength={LIMITS.searchLength}
        value={search}
        onChangeText={setSearch}
      />
      <QueryView query={institutions}>
        {(all) => <Matches matches={all.filter(isMatch)} onPick={onPick} />}
      </QueryView>
    </>
  );
}
