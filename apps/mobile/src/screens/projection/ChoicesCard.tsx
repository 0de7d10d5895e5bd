import type { ChoiceView } from '@pfa/core/contracts/projection';
import { formatMoney } from '@pfa/core/money';
import { Button, MenuRow, Note, RuledRows } from '../../components/common';
import { useProjectionAdjustment } from '../../hooks/useProjectionAdjustment';
import { messageOf } from '../../services/api';
import { Explained } from './Explained';

function describe({ kind, cents }: ChoiceView): string {
  return {
    paid: 'Já resolvido neste mês',
    stop: 'Fora da previsão',
    amount: `Valor alterado${cents === null ? '' : ` para ${formatMoney(cents)}`}`,
    include: 'Incluído na estimativa',
  }[kind];
}

function ChoiceRow({ choice }: { choice: ChoiceView }) {
  const { mutate, isPending, error } = useProjectionAdjustment();
  return (
    <>
      <MenuRow
        title={choice.label}
        subtitle={describe(choice)}
        trailing={
          <Button
            label="Desfazer"
            aria-label={`Desfazer: ${choice.label}, ${describe(choice)}`}
            variant="text"
            small
            busy={isPending}
            onPress={() => mutate({ key: choice.key, undo: choice.kind })}
          />
        }
      />
      {error && <Note tone="negative">{messageOf(error)}</Note>}
    </>
  );
}

export function ChoicesCard({ choices }: { choices: ChoiceView[] }) {
  if (choices.length === 0) return null;
  return (
    <Explained title="Seus ajustes" text="Mudam só a estimativa. Nada é pago nem cancelado no banco.">
      <RuledRows>
        {choices.map((choice) => (
          <ChoiceRow key={`${choice.key} ${choice.kind}`} choice={choice} />
        ))}
      </RuledRows>
    </Explained>
  );
}
