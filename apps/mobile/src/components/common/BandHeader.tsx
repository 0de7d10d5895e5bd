import { space } from '../../constants/theme';
import { themedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { RefreshButton } from './Refresh';
import { Column, Row } from './Stack';

export function BandHeader({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <Row style={useStyles().band}>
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

const useStyles = themedStyles((colors) => ({
  band: {
    backgroundColor: colors.band,
    paddingHorizontal: space.md,
    paddingTop: space.lg,
    paddingBottom: space.xxl,
  },
}));
