import { ABOUT_HELPLINES, HELPLINES } from '@stepwell/domain/tutors/helplines';
import { ListCard } from '../../components/kit/Card';
import { Screen } from '../../components/shell/Screen';
import { Section } from '../../components/kit/Section';
import { HELP_ANSWERS } from '../../components/settings/helpAnswers';
import { HelpRow } from '../../components/settings/HelpRow';
import { OperatorContact } from '../../components/settings/OperatorContact';
import { Helplines } from '../../components/tutors/Helplines';

const TALK = `If you feel unsafe or very low, talk to a person. ${ABOUT_HELPLINES}`;
const SPEECH = [
  TALK,
  ...HELPLINES.flatMap(({ lines }) => lines).map(
    ({ name, detail, contact }) => `${name}. ${detail} ${contact}.`,
  ),
].join('\n');

export function HelpScreen() {
  return (
    <Screen
      title="Help"
      instruction="To talk to a person, press a helpline. To learn about Stepwell, scroll down and press a question."
      speech={SPEECH}
      back
    >
      <Section title="Talk to someone" detail={TALK}>
        <Helplines />
      </Section>
      <Section title="Using Stepwell">
        <ListCard>
          {HELP_ANSWERS.map((entry) => (
            <HelpRow key={entry.question} {...entry} />
          ))}
        </ListCard>
      </Section>
      <OperatorContact detail="Email them if you cannot sign in, or your question is not here." />
    </Screen>
  );
}
