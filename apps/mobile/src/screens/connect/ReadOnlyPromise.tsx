import { AppText, Card, Column, Icon, Row } from '../../components/common';

const NEVER = [
  'Fazer Pix, pagamentos ou transferências',
  'Ver ou guardar a senha do seu banco',
  'Vender seus dados ou usá-los em publicidade',
];

export function ReadOnlyPromise() {
  return (
    <Card title="O que nunca fazemos">
      <Column>
        {NEVER.map((line) => (
          <Row key={line}>
            <Icon name="close-circle" color="negative" />
            <AppText variant="label" style={{ flex: 1 }}>
              {line}
            </AppText>
          </Row>
        ))}
      </Column>
      <AppText variant="label" color="muted">
        O acesso é somente de leitura, e você pode revogá-lo quando quiser.
      </AppText>
    </Card>
  );
}
