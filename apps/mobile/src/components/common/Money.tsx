import { formatMoney, type Cents } from '@pfa/core/money';
import type { ComponentProps } from 'react';
import { AppText } from './AppText';

interface Props extends ComponentProps<typeof AppText> {
  /** Null is unknown, which is never drawn as zero. */
  cents: Cents | null;
  /** A movement: money in gets a plus and is green. */
  signed?: boolean;
}

/** Longer amounts don't fit a small phone in the two largest types. */
const LONGEST_FIGURE = 'R$ 99.999,99'.length + 1;
const SMALLER: Partial<Record<string, Props['variant']>> = { figure: 'amount', amount: 'title' };

/** With large system text they are large enough already, and would break in two. */
const MOST_GROWTH: Partial<Record<string, number>> = { figure: 1.1, amount: 1.2 };

export function Money({ cents, signed, variant = 'body', color, style, ...rest }: Props) {
  if (cents === null) {
    return (
      <AppText variant={variant} color="muted" style={style} {...rest}>
        Sem dados
      </AppText>
    );
  }
  const isIncoming = signed && cents > 0;
  const text = `${isIncoming ? '+' : ''}${formatMoney(cents)}`;
  return (
    <AppText
      variant={text.length > LONGEST_FIGURE ? (SMALLER[variant] ?? variant) : variant}
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      weight="bold"
      color={color ?? (cents < 0 ? 'negative' : isIncoming ? 'positive' : 'text')}
      style={[styles.digits, style]}
      {...rest}
    >
      {text}
    </AppText>
  );
}

const styles = { digits: { maxWidth: '100%', flexShrink: 0 } } as const;
