import { formatPeriod } from '@pfa/core/calendar';
import type { Figure } from '@pfa/core/contracts/chat';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Inset, Money, RuledRows } from '../../components/common';
import { AmountRow } from '../../components/lists/AmountRow';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../contexts/ThemeContext';
import { useCalendar } from '../../hooks/useCalendar';
import { useAppNavigation } from '../../navigation/routes';

const FIRST_FIGURES = 5;

function FigureRow({ figure, longestBar }: { figure: Figure; longestBar: number }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { today } = useCalendar();
  const { label, cents, period, selection, bar } = figure;

  return (
    <AmountRow
      title={label}
      subtitle={formatPeriod(period, today)}
      amount={<Money cents={cents} variant="label" />}
      onPress={selection && (() => navigation.navigate('FigureRows', { title: label, selection }))}
    >
      {bar && longestBar > 0 && (
        <View style={[styles.bar, { width: `${(100 * Math.abs(cents)) / longestBar}%` }]} />
      )}
    </AmountRow>
  );
}

/** The figures behind an answer. One that is a sum of rows opens them. */
export function Figures({ figures }: { figures: Figure[] }) {
  const styles = useStyles();
  const [isExpanded, setExpanded] = useState(false);
  const isCut = !isExpanded && figures.length > FIRST_FIGURES + 1;
  const longestBar = Math.max(...figures.map(({ bar, cents }) => (bar ? Math.abs(cents) : 0)));

  return (
    <Inset role="group" aria-label="Valores usados na resposta" style={styles.strip}>
      <RuledRows>
        {(isCut ? figures.slice(0, FIRST_FIGURES) : figures).map((figure, index) => (
          <FigureRow key={index} figure={figure} longestBar={longestBar} />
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
  strip: { paddingVertical: 0 },
  bar: {
    height: 6,
    minWidth: 2,
    marginTop: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.brand.bright,
  },
}));
