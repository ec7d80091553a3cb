import { InterfaceProviders } from '@/app/App';
import { Field } from '@/components/form/Field';
import { TextInput } from '@/components/form/TextInput';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { ChipGroup } from '@/components/ui/Chip';
import { DayHeader } from '@/components/ui/DayHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow, SwitchRow } from '@/components/ui/ListRow';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { WeekStrip } from '@/components/ui/WeekStrip';
import { spacing, toneColors, typography, type TextVariant, type Tone } from '@/lib/theme/tokens';
import { useSystemColors } from '@/lib/theme/use-colors';
import { useState, type ReactNode } from 'react';

const BUTTON_VARIANTS = ['primary', 'secondary', 'tonal', 'text', 'destructive'] as const;
const OPTIONS = ['Week', 'Month', 'Year'].map((label) => ({ label, value: label }));
const WEEK_START = '2027-01-11';

export function Gallery(): ReactNode {
  const colors = useSystemColors();
  const [option, setOption] = useState('Week');
  const [date, setDate] = useState(WEEK_START);
  const [text, setText] = useState('');
  const [isOn, setIsOn] = useState(false);
  const toggleState = (): void => setIsOn(!isOn);

  return (
    <InterfaceProviders>
      <Column fill style={{ paddingTop: spacing.lg, backgroundColor: colors.background }}>
        <ScrollArea>
          <Section title="Buttons">
            <Row wrap>
              {BUTTON_VARIANTS.map((variant) => (
                <Button key={variant} variant={variant} label={variant} onPress={toggleState} />
              ))}
              <Button label="disabled" isDisabled onPress={toggleState} />
              <IconButton
                icon="bell"
                label="Inbox"
                count={3}
                isActive={isOn}
                onPress={toggleState}
              />
            </Row>
          </Section>
          <Section title="Status">
            <Row wrap>
              {(Object.keys(toneColors) as Tone[]).map((tone) => (
                <Badge key={tone} tone={tone} icon="circle" label={tone} />
              ))}
            </Row>
            <Banner icon="alert-triangle" title="Banner." body="With a second sentence." />
          </Section>
          <Section title="Input">
            <SegmentedControl options={OPTIONS} value={option} onChange={setOption} />
            <ChipGroup options={OPTIONS} value={option} onChange={setOption} />
            <WeekStrip startDate={WEEK_START} selectedDates={[date]} onSelectDate={setDate} />
            <Field label="Hourly rate" hint="A hint" error={isOn ? 'An error' : undefined}>
              <TextInput
                label="Hourly rate"
                suffix="CAD /h"
                value={text}
                hasError={isOn}
                onChangeText={setText}
              />
            </Field>
          </Section>
          <Section title="Cards">
            <DayHeader date={date} caption="2 shifts" />
            {(['brand', 'surface'] as const).map((variant) => (
              <Card
                key={variant}
                variant={variant}
                footer={<Button label="Action" onPress={toggleState} />}
              >
                <CardHeader
                  leading={<Avatar name="Maya Tremblay" />}
                  title="Maya Tremblay"
                  subtitle={variant}
                />
                <Stat label="Worked" value="7 h 30 min" />
              </Card>
            ))}
            <ListGroup>
              <ListRow icon="globe" title="Row" value="Value" onPress={toggleState} />
              <SwitchRow icon="bell" tone="info" title="Switch" isOn={isOn} onChange={setIsOn} />
            </ListGroup>
          </Section>
          <Section title="Type">
            {(Object.keys(typography) as TextVariant[]).map((variant) => (
              <Text key={variant} variant={variant}>
                {variant}
              </Text>
            ))}
          </Section>
          <Section title="States">
            <EmptyState
              icons={['map-pin', 'bell', 'calendar']}
              title="Empty state"
              body="The reason, and the next step."
            />
            <Skeleton shape="rows" />
          </Section>
        </ScrollArea>
      </Column>
    </InterfaceProviders>
  );
}
