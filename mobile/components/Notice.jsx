import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

const TONES = {
  info: { background: 'tintBlue', icon: 'information-circle-outline' },
  success: { background: 'tintGreen', icon: 'checkmark-circle-outline' },
  warning: { background: 'tintOrange', icon: 'alert-circle-outline' },
  error: { background: 'tintRed', icon: 'warning-outline', role: 'alert' },
  offline: { background: 'surface', icon: 'cloud-offline-outline' },
};

/** An inline message. The children are its actions. */
export function Notice({ tone = 'info', title, message, children }) {
  const { background, icon, role } = TONES[tone];
  return (
    <Card background={background}>
      <Row align="flex-start" gap={10}>
        <Icon name={icon} />
        <Column flex={1} gap={2} accessible role={role} aria-live="polite">
          {title && <AppText variant="strong">{title}</AppText>}
          <AppText variant="caption">{message}</AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
