import { AppText, Button, Card, DetailHeader, MenuRow, RuledRows, Screen } from '../../components/common';
import { useAction } from '../../hooks/useAction';
import { exportData } from '../../services/account';

export function PrivacyScreen() {
  const json = useAction(() => exportData('json'));
  const csv = useAction(() => exportData('csv'));

  return (
    <Screen header={<DetailHeader title="Privacidade" />}>
      <Card title="Seus dados são seus">
        <RuledRows>
          <MenuRow
            icon="ban"
            tone="positive"
            title="Sem venda e sem anúncios"
            subtitle="Seus dados não são vendidos nem usados para publicidade. O app não tem rastreadores."
          />
          <MenuRow
            icon="server"
            title="O que guardamos"
            subtitle="Seu nome, seu e-mail, o que você autorizou nos bancos, suas categorias, seus orçamentos e o chat. O CPF e as autorizações ficam criptografados."
          />
          <MenuRow
            icon="chatbubbles"
            tone="transfer"
            title="O que a IA vê"
            subtitle="Suas perguntas e os nomes das suas categorias, bancos e cartões. Saldos, transações e CPF ficam no nosso servidor, que faz as contas."
          />
          <MenuRow
            icon="trash"
            tone="negative"
            title="Você apaga quando quiser"
            subtitle="Revogar uma conexão apaga os dados daquele banco. Excluir a conta apaga tudo, na hora."
          />
        </RuledRows>
      </Card>
      <Card title="Exportar">
        <AppText variant="label" color="muted">
          Leve uma cópia de tudo, ou só as transações para abrir em uma planilha.
        </AppText>
        <Button
          label="Todos os dados (JSON)"
          icon="download-outline"
          variant="outline"
          busy={json.isPending}
          onPress={json.mutate}
        />
        <Button
          label="Transações (CSV)"
          icon="download-outline"
          variant="outline"
          busy={csv.isPending}
          onPress={csv.mutate}
        />
      </Card>
    </Screen>
  );
}
