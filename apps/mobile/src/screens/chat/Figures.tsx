import { formatPeriod } from '@pfa/core/calendar';
import { CATEGORY_IDS, categoryName } from '@pfa/core/categories';
import type { Figure } from '@pfa/core/contracts/chat';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Button, Icon, Inset, Money, RuledRows, Touchable } from '../../components/common';
import { AmountRow } from '../../components/lists/AmountRow';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../contexts/ThemeContext';
import { useCalendar } from '../../hooks/useCalendar';
import { useAppNavigation } from '../../navigation/routes';

const FIRST_FIGURES = 5;
const CATEGORY_NAMES = CATEGORY_IDS.map(categoryName);

function useOpenRows({ label, selection }: Figure) {
  const navigation = useAppNavigation();
  return selection && (() => navigation.navigate('FigureRows', { title: label, selection }));
}

/** The asked figure: "R$ 412,30 em Restaurantes (1–18 jun)". */
function LeadFigure({ figure }: { figure: Figure }) {
  const styles = useStyles();
  const { today } = useCalendar();
  const onPress = useOpenRows(figure);
  const Surface = onPress ? Touchable : View;
  const { label, cents, period } = figure;

  return (
    <Surface style={styles.lead} {...(onPress && { onPress })}>
      <AppText variant="label" color="muted" style={styles.leadText}>
        <Money cents={cents} variant="title" />
        {`\n${CATEGORY_NAMES.includes(label) ? 'em ' : ''}${label} (${formatPeriod(period, today)})`}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={16} />}
    </Surface>
  );
}

interface RowProps {
  figure: Figure;
  period?: string;
  longestBar: number;
  chevron: boolean;
}

function FigureRow({ figure, period, longestBar, chevron }: RowProps) {
  const styles = useStyles();
  const { label, cents, bar } = figure;
  return (
    <AmountRow
      chevron={chevron}
      title={label}
      subtitle={period}
      amount={<Money cents={cents} variant="label" />}
      onPress={useOpenRows(figure)}
    >
      {bar && longestBar > 0 && (
        <View style={[styles.bar, { width: `${(100 * Math.abs(cents)) / longestBar}%` }]} />
      )}
    </AmountRow>
  );
}

/** The figures behind an answer, with the bars side by side. One that is a sum of rows opens them. */
export function Figures({ figures, areListed }: { figures: Figure[]; areListed: boolean }) {
  const styles = useStyles();
  const { today } = useCalendar();
  const [isExpanded, setExpanded] = useState(false);
  const lead = figures[0]?.bar ? undefined : figures[0];
  const bars = figures.filter((figure) => figure.bar);
  const rows = [...bars, ...figures.filter((figure) => !figure.bar && figure !== lead)];
  // What the text has just listed is not listed again until it is asked for.
  const firstCount = Math.min(areListed ? bars.length : Infinity, FIRST_FIGURES);
  const isCut = !isExpanded && rows.length > firstCount + 1;
  // A lone bar compares nothing.
  const longestBar = bars.length > 1 ? Math.max(...bars.map(({ cents }) => Math.abs(cents))) : 0;
  const periodOf = (figure: Figure) => formatPeriod(figure.period, today);
  // A period that all of them share is said once.
  const [period, ...otherPeriods] = new Set(figures.map(periodOf));
  const isShared = otherPeriods.length === 0;

  return (
    <Inset role="group" aria-label="Valores usados na resposta" style={styles.strip}>
      {isShared && !lead && (
        <AppText variant="caption" color="muted" style={styles.period}>
          {period}
        </AppText>
      )}
      <RuledRows>
        {lead && <LeadFigure figure={lead} />}
        {(isCut ? rows.slice(0, firstCount) : rows).map((figure, index) => (
          <FigureRow
            key={index}
            figure={figure}
            period={isShared ? undefined : periodOf(figure)}
            longestBar={longestBar}
            chevron={rows.some((row) => row.selection)}
          />
        ))}
        {isCut && (
          <Button
            label={`Ver os ${figures.length} valores`}
            variant="text"
            small
            onPress={() => setExpanded(true)}
          />
        )}
      </RuledRows>
    </Inset>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { paddingVertical: 0, gap: 0 },
  period: { paddingTop: space.ms, marginBottom: -space.xs },
  lead: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.ms, marginRight: -space.xs },
  leadText: { flex: 1 },
  bar: {
    height: 6,
    minWidth: 2,
    marginTop: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.brand.bright,
  },
}));
