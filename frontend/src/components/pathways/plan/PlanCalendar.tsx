import { monthGrid, monthStart } from '@stepwell/domain/achievements/history';
import { mondayOf, type LocalDate } from '@stepwell/domain/core/dates';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import { groupBy } from '@stepwell/domain/core/lists';
import { countOf, factLine } from '@stepwell/domain/core/wording';
import type { DatedSession } from '@stepwell/domain/pathways/timetable';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../hooks/app/useToday';
import { radius, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Card } from '../../kit/Card';
import { Icon } from '../../kit/Icon';
import { Row, Stack } from '../../kit/Layout';
import { RowBody } from '../../kit/ListRow';
import { MonthHeading } from '../../kit/MonthHeading';
import { Tag } from '../../kit/Tag';
import { Text } from '../../kit/Text';
import { Touchable } from '../../kit/Touchable';
import { describeSession, SESSION_LOOKS } from '../sessionLooks';

type Entry = (typeof SESSION_LOOKS)['lessons'] & { date: LocalDate; title: string; detail?: string };

interface PlanCalendarProps {
  timetable: DatedSession[];
  deadline?: { date: LocalDate; label: string };
}

function entriesOf({ timetable, deadline }: PlanCalendarProps): Entry[] {
  const entries: Entry[] = timetable.map((session) => ({
    date: session.date,
    ...SESSION_LOOKS[session.kind],
    ...describeSession(session),
    // A day can have several rounds, and only their skills tell them apart.
    ...(session.kind === 'practice' && { detail: factLine(...session.concepts.map(({ label }) => label)) }),
  }));
  if (deadline) entries.push({ ...deadline, title: deadline.label, icon: 'flag', hue: 'amber' });
  return entries.sort((a, b) => a.date.localeCompare(b.date));
}

const oneOfEachKind = (entries: Entry[]) =>
  [...groupBy(entries, ({ label }) => label).values()].map(([first]) => first);

function Day({ date, entries }: { date: LocalDate | null; entries: Entry[] }) {
  const { colours } = useTheme();
  const isToday = date === useToday();
  const kinds = oneOfEachKind(entries);
  const hue = kinds.at(-1)?.hue;
  return (
    <View
      style={[
        styles.day,
        hue && { backgroundColor: colours.hues[hue].tint },
        isToday && { borderColor: colours.text },
      ]}
    >
      <Text variant="caption" tone={hue ?? 'quiet'}>
        {date && Number(date.slice(8))}
      </Text>
      <Row gap="none" style={styles.marks}>
        {kinds.map((kind) => (
          <Icon key={kind.label} name={kind.icon} size={12} tone={kind.hue} />
        ))}
      </Row>
    </View>
  );
}

/** A month of the plan. A day is too small to press on a narrow phone, so a whole week is chosen and listed. */
export function PlanCalendar(props: PlanCalendarProps) {
  const { colours } = useTheme();
  const today = useToday();
  const entries = entriesOf(props).filter(({ date }) => date >= today);
  const last = entries.at(-1)?.date ?? today;
  const [chosen, setChosen] = useState(entries[0]?.date ?? today);
  const month = monthStart(chosen < last ? chosen : last);
  const inMonth = entries.filter(({ date }) => monthStart(date) === month);
  const weeks = groupBy(inMonth, ({ date }) => mondayOf(date));
  const listed = weeks.get(mondayOf(chosen)) ?? [...weeks.values()][0] ?? [];

  return (
    <Card style={{ gap: space.sm, padding: space.sm }}>
      <MonthHeading month={month} from={today} to={last} onChange={setChosen} />
      <Stack gap="none">
        {monthGrid(month).map((week) => {
          const first = week.find((date) => date !== null) ?? month;
          const own = weeks.get(mondayOf(first));
          return (
            <Touchable
              key={first}
              label={`Week from ${dateInWords(first, 'withWeekday')}: ${countOf(own?.length ?? 0, 'thing')} planned`}
              aria-expanded={own === listed}
              disabled={!own}
              onPress={() => setChosen(first)}
              style={[styles.week, own === listed && { borderColor: colours.hues.accent.ink }]}
            >
              <View style={styles.days}>
                {week.map((date, column) => (
                  <Day key={column} date={date} entries={own?.filter((entry) => entry.date === date) ?? []} />
                ))}
              </View>
            </Touchable>
          );
        })}
      </Stack>
      <Stack style={{ padding: space.sm }}>
        <Row wrap gap="sm" aria-hidden>
          {oneOfEachKind(inMonth).map(({ label, icon, hue }) => (
            <Tag key={label} label={label} icon={icon} hue={hue} />
          ))}
        </Row>
        <Stack aria-live="polite">
          {listed.map(({ date, title, detail, icon, hue }, place) => (
            <RowBody
              key={place}
              icon={icon}
              hue={hue}
              title={title}
              detail={factLine(
                `${dateInWords(date, 'weekday').slice(0, 3)} ${dateInWords(date, 'dayAndMonth')}`,
                detail,
              )}
            />
          ))}
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { padding: 2, borderWidth: 1.5, borderColor: 'transparent', borderRadius: radius.md },
  days: { flexDirection: 'row', gap: 2 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.sm,
  },
  marks: { height: 14 },
});
