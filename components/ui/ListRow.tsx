import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '@/lib/theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, TextColumn } from './Stack';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

interface ListRowProps extends RowContentProps {
  value?: string;
  /** Replaces the chevron. It may be a control only in a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

interface OptionRowProps {
  title: string;
  isSelected: boolean;
  onPress: () => void;
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

function RowContent({
  title,
  subtitle,
  icon,
  tone = 'neutral',
  children,
}: RowContentProps & { children?: ReactNode }): ReactNode {
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Row fill wrap gap="md" style={styles.content}>
        <TextColumn>
          <Text variant="button">{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="caption" isMuted>
              {subtitle}
            </Text>
          )}
        </TextColumn>
        {children}
      </Row>
    </>
  );
}

export function ListRow({ value, trailing, onPress, ...contentProps }: ListRowProps): ReactNode {
  const content = (
    <RowContent {...contentProps}>
      {Boolean(value) && <Text isMuted>{value}</Text>}
      {trailing}
    </RowContent>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      {trailing === undefined && <Icon name="chevron-right" size="large" isMuted />}
    </Touchable>
  );
}

/** One option of a single choice. */
export function OptionRow({ title, isSelected, onPress }: OptionRowProps): ReactNode {
  return (
    <Touchable accessibilityState={{ selected: isSelected }} onPress={onPress} style={styles.row}>
      <RowContent title={title} />
      {isSelected && <Icon name="check" size="large" color="info" />}
    </Touchable>
  );
}

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  ...contentProps
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...contentProps} />
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card padding="none" gap="none">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { rowGap: spacing.xs },
});
