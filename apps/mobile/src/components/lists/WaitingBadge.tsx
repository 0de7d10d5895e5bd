import { Row, StatusBadge } from '../common';

export const WaitingBadge = () => (
  <Row>
    <StatusBadge label="Aguardando envio" tone="caution" icon="time" />
  </Row>
);
