import { space } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { RefreshButton } from './Refresh';
import { Column, Row } from './Stack';

const PADDING = { paddingHorizontal: space.md, paddingTop: space.lg, paddingBottom: space.xxl };

export function BandHeader({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <Row style={{ ...PADDING, backgroundColor: useTheme().colors.band }}>
      <Column grow gap="xs">
        <AppText variant="title" color="onBand" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="label" color="onBand">
            {subtitle}
          </AppText>
        )}
      </Column>
      <RefreshButton variant="band" />
    </Row>
  );
}
