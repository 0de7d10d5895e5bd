import { AppText, Column, ProgressBar, Row } from '../common';

const NEARLY_FULL_PERCENT = 90;

/** How much of a card's limit is used. Hidden when the bank gives no limit. */
export function LimitGauge({
  name,
  percent,
  detail,
}: {
  name: string;
  percent: number | null;
  detail?: string;
}) {
  if (percent === null) return null;
  const tone = percent > 100 ? 'negative' : percent >= NEARLY_FULL_PERCENT ? 'caution' : 'brand';
  return (
    <Column>
      <ProgressBar percent={percent} tone={tone} label={`Limite usado de ${name}`} />
      <Row spread wrap gap="xs">
        <AppText variant="caption" weight="medium" color={tone}>
          {percent}% do limite usado
        </AppText>
        {detail && (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        )}
      </Row>
    </Column>
  );
}
