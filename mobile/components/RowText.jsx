import { AppText } from './AppText';
import { Column } from './Layout';

/** The title and optional subtitle that fill the middle of a row. */
export function RowText({ title, subtitle, color }) {
  return (
    <Column flex={1} gap={2}>
      <AppText variant="strong" color={color}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      ) : null}
    </Column>
  );
}
